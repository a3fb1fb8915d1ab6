import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { LinkRow } from '@/components/parent/LinkRow';
import { Picture } from '@/components/Picture';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useProgress } from '@/hooks/useProgress';
import { getStarCount } from '@/progress/stars';
import { spacing } from '@/theme/tokens';
import { ParentPage } from './ParentPage';
import { PARENT_TABS } from './parentTabs';

export function ParentHomeScreen() {
  const navigation = useNavigation();
  const childName = useActiveProfile().name;
  const starCount = getStarCount(useProgress());

  return (
    <ParentPage title="Orang Tua" testID="parent-home">
      <Card>
        <View style={styles.greeting}>
          <View style={styles.greetingText}>
            <AppText variant="overline">Kunang</AppText>
            <AppText variant="cardTitle">Halo, Ayah dan Bunda</AppText>
          </View>
          <Picture pictureKey="mascot_wave" size={72} />
        </View>
        <AppText variant="body">
          {starCount > 0
            ? `${childName} sudah mengumpulkan ${starCount} bintang.`
            : `Temani ${childName} meraih bintang pertamanya.`}
        </AppText>
      </Card>
      <Card>
        {PARENT_TABS.map(({ name, outlineIcon, title, description }) => (
          <LinkRow
            key={name}
            icon={outlineIcon}
            title={title}
            description={description}
            onPress={() => navigation.navigate('ParentTabs', { screen: name })}
            testID={`parent-link-${name.toLowerCase()}`}
          />
        ))}
        <LinkRow
          icon="home-outline"
          title="Main di Rumah"
          description="Ide bermain bersama tanpa layar"
          onPress={() => navigation.navigate('HomeActivities')}
          testID="parent-link-home-activities"
        />
      </Card>
    </ParentPage>
  );
}

const styles = StyleSheet.create({
  greeting: { flexDirection: 'row', alignItems: 'center' },
  greetingText: { flex: 1, gap: spacing.tiny },
});
