import { type StorageMutationOptions, useStorageMutation } from "./useStorageMutation";

type BatchMutation<Input> = {
  /** Writes `inputs` together with every earlier input that is not yet stored. */
  writeBatch(inputs: Input[]): void;
};

/** `options.write` must be idempotent, because it can receive an input more than once. */
export function useBatchMutation<Input>(
  options: StorageMutationOptions<Input[], void>,
): BatchMutation<Input> {
  const { isSuccess, variables: lastBatch = [], mutate } = useStorageMutation(options);

  return {
    writeBatch: (inputs) => mutate(isSuccess ? inputs : [...lastBatch, ...inputs]),
  };
}
