import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { createAudioController } from '@/audio/createAudioController';
import { NarrationCaption } from '@/components/NarrationCaption';
import { createNumberClip } from '@/data/narration/clips';
import { audioMock } from '../../test/expoAudioMock';
import { useNarrationOnFocus } from './useNarrationOnFocus';
import { useNarrationStatus } from './useNarrationStatus';
import { useNarrator } from './useNarrator';
import { StoresContext } from './useStores';

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();
const onNarratorChange = jest.fn();
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
let audio;

function NarratedScreen({ route }) {
  const narrator = useNarrator();
  const { caption, isMuted } = useNarrationStatus();
  useNarrationOnFocus(route.params.values.map(createNumberClip));
  useEffect(() => void onNarratorChange(narrator), [narrator]);
  return <NarrationCaption text={caption} isMuted={isMuted} />;
}

async function getAudibleCaptions() {
  await advanceTime(10);
  return audioMock.getAudiblePlayers().map(() => audio.statusStore.getState().caption);
}

beforeEach(async () => {
  jest.useFakeTimers();
  onNarratorChange.mockClear();
  audioMock.reset();
  audioMock.playbackMs = 500;
  audio = createAudioController({ subscribe: () => () => {} });
  render(
    <StoresContext value={{ audio }}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="First" component={NarratedScreen} initialParams={{ values: [1] }} />
          <Stack.Screen name="Second" component={NarratedScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </StoresContext>,
  );
  await advanceTime(10);
});

it('speaks on each focus without cutting off the next screen, and stops on unmount', async () => {
  expect(await getAudibleCaptions()).toEqual(['satu']);
  act(() => navigation.navigate('Second', { values: [2] }));
  expect(await getAudibleCaptions()).toEqual(['dua']);
  act(() => navigation.goBack());
  expect(await getAudibleCaptions()).toEqual(['satu']);
  expect(onNarratorChange).toHaveBeenCalledTimes(2);
  screen.unmount();
  expect(await getAudibleCaptions()).toEqual([]);
});

it('silences a blurred screen and refuses its later utterances', async () => {
  const [firstNarrator] = onNarratorChange.mock.lastCall;
  act(() => navigation.navigate('Second', { values: [] }));
  expect(await firstNarrator.playUtterance([createNumberClip(3)])).toBe(false);
  expect(await getAudibleCaptions()).toEqual([]);
});

it('shows the text only for missing audio, and adds the speaker hint when muted', async () => {
  expect(screen.queryByTestId('narration-caption')).toBeNull();
  audioMock.playbackMode = 'error';
  act(() => navigation.navigate('Second', { values: [2] }));
  await advanceTime(10);
  expect(screen.getByTestId('narration-caption')).toHaveTextContent('dua');
  expect(screen.queryByTestId('speaker-hint')).toBeNull();
  act(() => audio.setSettings({ volume: 0, musicOn: false }));
  expect(screen.getByTestId('speaker-hint')).toBeVisible();
});
