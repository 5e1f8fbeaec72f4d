interface SelectionOption<Value> {
  value: Value;
  label: string;
  /** Shown by `OptionList` only. */
  detail?: string;
}

/** The props of every single-choice control. */
export interface SelectionProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly SelectionOption<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}
