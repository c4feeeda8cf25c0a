import { useNavigation } from '@react-navigation/native';

import { ArtworkCard } from './ArtworkCard';

export function DeityCard({ deity }) {
  const navigation = useNavigation();
  return (
    <ArtworkCard
      id={deity.id}
      artworkUrl={deity.artworkUrl}
      title={deity.name}
      subtitle={deity.nativeName}
      onPress={() => navigation.navigate('Deity', { id: deity.id })}
    />
  );
}
