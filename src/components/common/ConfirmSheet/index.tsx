import { useWording } from 'src/hooks/useWording';
import Button from '../Button';
import Sheet from '../Sheet';
import Typography from '../Typography';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Called on Cancel and on any other way of closing the sheet. */
  onClose: () => void;
  busy?: boolean;
}

/** Asks before something that cannot be undone. It is open for as long as it is mounted. */
const ConfirmSheet = ({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  busy,
}: Props) => {
  const { t } = useWording();
  return (
    <Sheet title={title} onClose={onClose}>
      <Typography ink="soft">{message}</Typography>
      <Button
        kind="destructive"
        label={confirmLabel}
        busy={busy}
        onPress={onConfirm}
      />
      <Button
        kind="outlined"
        label={t('common.cancel')}
        disabled={busy}
        onPress={onClose}
      />
    </Sheet>
  );
};

export default ConfirmSheet;
