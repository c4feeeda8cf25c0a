import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import appConfig from '../../app.json';
import { ProfileCard } from '../components/accounts/ProfileCard';
import { AppText } from '../components/ui/AppText';
import { PageTitle } from '../components/ui/PageTitle';
import { RadioRow } from '../components/ui/RadioRow';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SectionHeader } from '../components/ui/SectionHeader';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { SheetAction } from '../components/ui/SheetAction';
import {
  useDeleteAccount,
  useSignOut,
  useStreamQuality,
} from '../hooks/useAccountActions';
import { usePreference } from '../hooks/usePreference';
import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import { accountStrings } from '../strings/accounts';
import { LogOut, Trash } from '../theme/icons';
import { radii, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

const strings = accountStrings.settings;

const THEME_SEGMENTS = Object.entries(strings.themes).map(([value, label]) => ({
  value,
  label,
}));

function SettingsCard(props) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.inset, styles.card, { backgroundColor: colors.surface }]}
      {...props}
    />
  );
}

export function SettingsScreen() {
  const { preferences } = useServices();
  const insets = useSafeAreaInsets();
  const user = useSession(state => state.user);
  const theme = usePreference('theme');
  const { streamQuality, setStreamQuality } = useStreamQuality();
  const requestSignOut = useSignOut();
  const { isDeleting, requestDeletion } = useDeleteAccount();

  return (
    <Screen>
      <ScreenHeader />
      <ScrollView
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      >
        <PageTitle title={strings.title} />
        {user && <ProfileCard user={user} style={styles.inset} />}

        <SectionHeader title={strings.streamQuality} />
        <SettingsCard role="radiogroup" aria-label={strings.streamQuality}>
          {Object.entries(strings.streamQualities).map(([value, text]) => (
            <RadioRow
              key={value}
              {...text}
              isSelected={value === streamQuality}
              onPress={() => setStreamQuality(value)}
            />
          ))}
        </SettingsCard>

        <SectionHeader title={strings.theme} />
        <SegmentedControl
          segments={THEME_SEGMENTS}
          value={theme}
          onChange={value => preferences.update({ theme: value })}
          style={styles.inset}
        />

        <SectionHeader title={strings.account} />
        <SettingsCard>
          <SheetAction
            icon={LogOut}
            label={strings.signOut}
            onPress={requestSignOut}
          />
          <SheetAction
            icon={Trash}
            label={isDeleting ? strings.deletingAccount : strings.deleteAccount}
            isDestructive
            onPress={requestDeletion}
          />
        </SettingsCard>

        <AppText variant="caption" color="textSecondary" style={styles.version}>
          {strings.version(appConfig.expo.version)}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.gutter },
  card: {
    borderRadius: radii.largeCard,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  version: { marginTop: spacing.xl, textAlign: 'center' },
});
