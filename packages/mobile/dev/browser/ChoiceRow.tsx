// A labelled segmented control for the pages around the app.

interface ChoiceRowProps<Value> {
  label: string;
  /** Values by their labels. */
  choices: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceRowProps<Value>) {
  return (
    <div className="row">
      <span>{label}</span>
      <div className="segments" role="group" aria-label={label}>
        {Object.entries(choices).map(([choiceLabel, choice]) => (
          <button
            key={choiceLabel}
            aria-pressed={choice === value}
            onClick={() => onChange(choice)}
          >
            {choiceLabel}
          </button>
        ))}
      </div>
    </div>
  );
}
