import { closeSheet, closeSheetThen, openSheet } from '../stores/sheetStore';
import { AppText } from './AppText';
import { SheetLayout } from './BottomSheet';
import { Button } from './Button';
import { DividedRows } from './Card';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

export interface SheetAction {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  /** Runs after the sheet has closed. */
  onPress(): void;
}

/** `false` entries are skipped, so an action can be conditional: `isOwn && { … }`. */
export function openActionSheet(title: string, actions: (SheetAction | false)[]): void {
  openSheet(
    <SheetLayout title={title}>
      <DividedRows>
        {actions
          .filter((action) => action !== false)
          .map(({ icon, label, description, isDestructive, onPress }) => (
            <ListRow
              key={label}
              icon={icon}
              tone={isDestructive ? 'error' : 'primary'}
              title={label}
              subtitle={description}
              trailing={null}
              onPress={() => closeSheetThen(onPress)}
            />
          ))}
      </DividedRows>
    </SheetLayout>,
  );
}

interface Confirmation {
  title: string;
  /** Names what is lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
}

export function openConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onConfirm,
}: Confirmation): void {
  openSheet(
    <SheetLayout
      title={title}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => closeSheetThen(onConfirm)}
          />
          <Button label={cancelLabel} variant="text" onPress={closeSheet} />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
    </SheetLayout>,
  );
}
