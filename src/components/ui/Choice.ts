export type Choice<Value> = { value: Value; label: string };

export type ChoiceGroupProps<Value> = {
  choices: Choice<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
};
