import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the Store with the subscription first, for the content `title`. */
export function useSubscriptionOffer(): (title: string) => void {
  const navigation = useNavigation();
  return (title) =>
    navigation.navigate('ParentTabs', { screen: 'Store', params: { tier: 'subscription', title } });
}
