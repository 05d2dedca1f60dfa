// A sheet around a form that needs the server.
import type { ReactNode } from 'react';
import { useOnline } from '../../hooks/useOnline';
import { useWords } from '../../hooks/useWords';
import { ActionButton, Notice, Sheet, type ActionButtonProps } from '../common';

interface FormSheetProps {
  title: string;
  problem?: string;
  action: Pick<ActionButtonProps, 'label' | 'kind' | 'onPress'>;
  onClose(): void;
  children: ReactNode;
}

export function FormSheet({ problem, action, children, ...sheet }: FormSheetProps) {
  const { t } = useWords();
  const online = useOnline();
  const trouble = online ? problem : t('common.needsConnection');
  const footer = (
    <>
      {trouble && <Notice tone="error" text={trouble} />}
      <ActionButton {...action} disabled={!online} />
    </>
  );
  return (
    <Sheet {...sheet} visible holdsTyping footer={footer}>
      {children}
    </Sheet>
  );
}
