interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

const Toggle = ({ label, checked, onChange }: Props) => (
  <label>
    <input
      type="checkbox"
      checked={checked}
      onChange={event => onChange(event.target.checked)}
    />{' '}
    {label}
  </label>
);

export default Toggle;
