import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useDistrict } from '@/hooks/use-district';
import { ScreenNoticesContext } from '@/ui/screen/screen-frame';
import { useTheme } from '@/ui/theme';

import { CorruptionDialog, RemovalNotice, WriteFailureNotice } from './storage-notices';

/** Before a district is chosen, a link to one of these opens the first-run screen. */
const ROUTES_REQUIRING_DISTRICT = [
  '(tabs)',
  'services/[helpType]',
  'homes',
  'provider/[providerId]/index',
  'provider/[providerId]/questions',
  'provider/[providerId]/tracking',
  'compare',
  'search',
  'article/[articleId]',
  'calculator/[calculatorId]',
  'self-test',
  'data-sources',
];

const SCREEN_NOTICES = (
  <>
    <WriteFailureNotice />
    <RemovalNotice />
  </>
);

export function AppStack(): ReactNode {
  const { colors } = useTheme();
  const hasDistrict = useDistrict() !== undefined;

  return (
    <ScreenNoticesContext value={SCREEN_NOTICES}>
      <Stack
        screenOptions={{
          headerShown: false,

          contentStyle: { backgroundColor: colors.background },
        }}
      >
        <Stack.Protected guard={hasDistrict}>
          {ROUTES_REQUIRING_DISTRICT.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!hasDistrict}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
      <CorruptionDialog />
    </ScreenNoticesContext>
  );
}
