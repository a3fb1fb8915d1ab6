import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { Field } from '@/components/parent/Field';
import { ParentIcon } from '@/components/parent/ParentIcon';
import { Section } from '@/components/parent/Section';
import { SwitchRow } from '@/components/parent/SwitchRow';
import { TextButton } from '@/components/TextButton';
import { VOLUME_SAMPLE_UTTERANCE } from '@/data/narration/lines/profiles';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useNarrator } from '@/hooks/useNarrator';
import { useUpdateActiveProfile } from '@/hooks/useUpdateActiveProfile';
import { palettes, sizes } from '@/theme/tokens';

export function SoundSection() {
  const narrator = useNarrator();
  const profile = useActiveProfile();
  const updateProfile = useUpdateActiveProfile();
  const volumePercent = Math.round(profile.volume * 100);
  const isMuted = volumePercent === 0;
  const playSample = () => void narrator.playUtterance(VOLUME_SAMPLE_UTTERANCE);

  return (
    <Section title="Suara">
      <Field
        label={`Volume narator: ${volumePercent}%`}
        hint={isMuted ? 'Narator tidak bersuara, jadi petunjuk tampil sebagai teks.' : undefined}
      >
        <Slider
          // The slider ignores a change of `value` to 0, so each child gets a new instance.
          key={profile.id}
          accessibilityLabel="Volume narator"
          aria-valuenow={volumePercent}
          maximumValue={100}
          step={10}
          tapToSeek
          value={volumePercent}
          onValueChange={(percent) => updateProfile({ volume: Math.round(percent) / 100 })}
          onSlidingComplete={playSample}
          minimumTrackTintColor={palettes.action.base}
          maximumTrackTintColor={palettes.locked.edge}
          thumbTintColor={palettes.action.base}
          style={styles.slider}
          testID="volume-slider"
        />
        <TextButton
          variant="secondary"
          label="Dengarkan contoh"
          icon={<ParentIcon name={isMuted ? 'volume-mute-outline' : 'volume-high-outline'} />}
          disabled={isMuted}
          onPress={playSample}
          testID="volume-sample"
        />
      </Field>
      <SwitchRow
        title="Musik latar"
        description="Suaranya mengecil saat narator berbicara."
        value={profile.musicOn}
        onChange={(musicOn) => updateProfile({ musicOn })}
        testID="music-switch"
      />
    </Section>
  );
}

const styles = StyleSheet.create({ slider: { height: sizes.parentTarget } });
