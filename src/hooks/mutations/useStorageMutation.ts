import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import type { QueryScope } from "@/src/hooks/queryKeys";
import { useToast } from "@/src/hooks/ui/useToast";

export type StorageMutationOptions<Input, Result> = {
  write(input: Input): Promise<Result>;
  /** The queries to refresh after the write. */
  scopes: QueryScope[];
  /** Shown with a Retry action when the write fails. */
  errorMessage: string;
  /** Runs even if the component has unmounted. */
  onSuccess?(result: Result, input: Input): void;
};

/** Every write of a user record goes through this hook, so that no failure is silent. */
export function useStorageMutation<Input = void, Result = void>({
  write,
  scopes,
  errorMessage,
  onSuccess,
}: StorageMutationOptions<Input, Result>): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  const showToast = useToast();

  const mutation: UseMutationResult<Result, Error, Input> = useMutation({
    mutationFn: (input: Input) => write(input),
    async onSuccess(result, input) {
      await Promise.all(
        scopes.map((scope) => queryClient.invalidateQueries({ queryKey: [scope] })),
      );
      onSuccess?.(result, input);
    },
    onError(_error, input) {
      showToast({
        message: errorMessage,
        action: { label: "Retry", onPress: () => mutation.mutate(input) },
      });
    },
  });
  return mutation;
}
