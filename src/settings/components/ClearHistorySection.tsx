import { ConfirmButton } from '@/components/ConfirmButton';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { useClearHistory } from '@/history/hooks/useClearHistory';

const CONFIRMATION = {
  title: 'Clear history?',
  message:
    'Your files keep their names, but you can no longer undo any past batch.',
  confirmLabel: 'Clear',
};

export function ClearHistorySection() {
  const clearHistory = useClearHistory();
  return (
    <Section title="History">
      <ConfirmButton
        label="Clear history"
        variant="danger"
        confirmation={CONFIRMATION}
        onConfirm={clearHistory.mutate}
      />
      {clearHistory.isSuccess && (
        <Notice tone="good" message="History cleared." />
      )}
      {clearHistory.isError && (
        <Notice
          tone="danger"
          message="Could not clear history. Please try again."
        />
      )}
    </Section>
  );
}
