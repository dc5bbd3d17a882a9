import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Hint } from '@/components/Hint';
import { Icon } from '@/components/Icon';
import { LinkRow } from '@/components/LinkRow';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollColumn } from '@/components/ScrollColumn';
import { ERROR_MESSAGES } from '@/lib/errorMessages';
import type { ScreenProps } from '@/navigation/routes';
import { useOpenDirectory } from '@/rename/hooks/useOpenDirectory';
import { useServices } from '@/services/useServices';
import { useSettings } from '@/settings/hooks/useSettings';
import { InterruptedNotice } from './InterruptedNotice';
import { StartCard } from './StartCard';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { directoryPicker } = useServices();
  const lastDirectory = useSettings().data?.lastDirectory;
  const { mutate: openDirectory, error, variables } = useOpenDirectory();

  return (
    <Screen title="Daymark" subtitle="Photo and video renamer">
      <ScrollColumn className="gap-3 pb-4 pt-6">
        <View className="mb-2 gap-1">
          <AppText variant="headline" headingLevel={2}>
            {'Every photo,\n'}
            <AppText variant="headline" color="accent">
              in date order.
            </AppText>
          </AppText>
          <AppText color="inkSoft">
            Put the date first, and files sort correctly on any device.
          </AppText>
        </View>

        <InterruptedNotice />
        {directoryPicker.isUnsupported ? (
          <Notice tone="danger" message={ERROR_MESSAGES.browser_unsupported} />
        ) : (
          <ErrorNotice
            error={error}
            onPickDirectory={() =>
              openDirectory({ selectsAll: variables?.selectsAll ?? true })
            }
          />
        )}

        <StartCard
          lastDirectoryName={lastDirectory?.name}
          onOpenLastDirectory={() =>
            openDirectory({ directory: lastDirectory, selectsAll: true })
          }
          onPickDirectory={() => openDirectory({ selectsAll: true })}
        />
        <Card>
          <LinkRow
            isProminent
            icon="images-outline"
            label="Choose files"
            description="Rename only the ones you tick"
            onPress={() =>
              openDirectory({ directory: lastDirectory, selectsAll: false })
            }
          />
        </Card>
        <Card>
          <LinkRow
            icon="time-outline"
            label="History"
            onPress={() => navigation.navigate('History')}
          />
          <LinkRow
            hasDivider
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </Card>

        <View className="flex-row items-center justify-center gap-1">
          <Icon name="lock-closed-outline" size={14} color="inkMuted" />
          <Hint className="shrink">Nothing leaves this device.</Hint>
        </View>
      </ScrollColumn>
    </Screen>
  );
}
