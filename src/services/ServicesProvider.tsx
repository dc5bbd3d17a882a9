import { useQuery } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { useFontsSettled } from '@/design-system/useFontsSettled';
import { cacheKeys } from '@/lib/cacheKeys';
import type { AppServices } from './types';
import { ServicesContext } from './useServices';

interface Props {
  loadServices: () => Promise<AppServices>;
  children: ReactNode;
}

/** Renders `children` once the fonts and services, loaded in parallel, are ready. */
export function ServicesProvider({ loadServices, children }: Props) {
  const areFontsSettled = useFontsSettled();
  const services = useQuery({
    queryKey: cacheKeys.services,
    queryFn: loadServices,
  });

  if (!areFontsSettled || services.isPending)
    return <View className="flex-1 bg-page" />;
  if (services.isError) {
    // A retry restarts the app, because expo-sqlite keeps a failed initialization.
    return (
      <Screen title="Daymark">
        <ErrorState
          title="Could not start"
          query={{ error: services.error, refetch: reloadAppAsync }}
        />
      </Screen>
    );
  }
  return <ServicesContext value={services.data}>{children}</ServicesContext>;
}
