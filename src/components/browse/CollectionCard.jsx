import { useNavigation } from '@react-navigation/native';

import { getCollectionArtworkUrl } from '../../utils/collections';
import { joinDetails } from '../../utils/joinDetails';
import { getLanguageName } from '../../utils/languages';
import { ArtworkCard } from './ArtworkCard';

/** Opens the album or movie, after calling `onOpen`. Other props go to ArtworkCard. */
export function CollectionCard({ kind, collection, onOpen, ...cardProps }) {
  const navigation = useNavigation();

  function openCollection() {
    onOpen?.();
    navigation.navigate('Collection', { kind, id: collection.id });
  }

  return (
    <ArtworkCard
      id={collection.id}
      artworkUrl={getCollectionArtworkUrl(collection)}
      title={collection.title}
      titleLineCount={2}
      subtitle={joinDetails(
        getLanguageName(collection.language),
        collection.year,
      )}
      onPress={openCollection}
      {...cardProps}
    />
  );
}
