import { useId } from 'react';

interface Props<Value extends string> {
  label: string;
  /** Each choice's text, by its value. */
  choices: Partial<Record<Value, string>>;
  value: Value;
  onChange: (value: Value) => void;
}

const Choice = <Value extends string>({
  label,
  choices,
  value,
  onChange,
}: Props<Value>) => {
  const id = useId();
  return (
    <span>
      <label htmlFor={id}>{label}</label>{' '}
      <select
        id={id}
        value={value}
        onChange={event => onChange(event.target.value as Value)}>
        {Object.entries<string | undefined>(choices).map(([choice, text]) => (
          <option key={choice} value={choice}>
            {text}
          </option>
        ))}
      </select>
    </span>
  );
};

export default Choice;
