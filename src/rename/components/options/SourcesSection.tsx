import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { updateOptions, useRenameFlow } from '@/rename/hooks/useRenameFlow';
import type { DateSource } from '@/rename/types';
import { SourceRow } from './SourceRow';

export function SourcesSection() {
  const { sourceOrder, sourcesEnabled } = useRenameFlow((flow) => flow.options);

  function moveSource(source: DateSource, newIndex: number) {
    const newOrder = sourceOrder.filter((other) => other !== source);
    newOrder.splice(newIndex, 0, source);
    updateOptions({ sourceOrder: newOrder });
  }

  return (
    <Section title="Where the date comes from">
      <Card>
        {sourceOrder.map((source, index) => (
          <SourceRow
            key={source}
            source={source}
            index={index}
            lastIndex={sourceOrder.length - 1}
            isEnabled={sourcesEnabled[source]}
            onEnabledChange={(isEnabled) =>
              updateOptions({
                sourcesEnabled: { ...sourcesEnabled, [source]: isEnabled },
              })
            }
            onMove={(newIndex) => moveSource(source, newIndex)}
          />
        ))}
      </Card>
    </Section>
  );
}
