import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useBreweriesById } from '../../hooks/useBreweriesById';
import {
  extractZipPrefix,
  listCityEntries,
  suggestLocalities,
  type Locality,
} from '../../utils/localities';
import { Banner } from '../common/Banner';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { SearchField } from '../form/SearchField';

interface LocalityPickerSheetProps {
  title: string;
  /** Offered first, until the user types. */
  deviceOption?: { label: string; onSelect(): void };
  onSelect(locality: Locality): void;
  onClose(): void;
}

/** Suggests Texas cities and ZIP codes. It closes when one is chosen. */
export function LocalityPickerSheet(props: LocalityPickerSheetProps) {
  return (
    <Sheet title={props.title} layout="fixed" onClose={props.onClose}>
      <LocalitySearch {...props} />
    </Sheet>
  );
}

function LocalitySearch({ deviceOption, onSelect, onClose }: LocalityPickerSheetProps) {
  const { t } = useTranslation('discover');
  const [text, setText] = useState('');
  const breweriesById = useBreweriesById();
  const cities = useMemo(() => listCityEntries([...breweriesById.values()]), [breweriesById]);
  const suggestions = suggestLocalities(text, cities);
  const zip = extractZipPrefix(text);

  function selectLocality(locality: Locality) {
    onClose();
    onSelect(locality);
  }

  return (
    <>
      <SearchField
        autoFocus
        icon={MapPin}
        placeholder={t('locality.label')}
        value={text}
        onChangeText={setText}
        submitBehavior="submit"
        onSubmitEditing={() => {
          if (text.trim() && suggestions.length > 0) {
            selectLocality(suggestions[0]);
          }
        }}
      />
      <ScrollView keyboardShouldPersistTaps="handled">
        {suggestions.length === 0 ? (
          <Banner
            tone="danger"
            icon={MapPinOff}
            message={zip ? t('locality.unknownZip', { zip }) : t('locality.unknownCity')}
          />
        ) : (
          <ListGroup>
            {deviceOption && text === '' && (
              <ListRow
                icon={LocateFixed}
                title={deviceOption.label}
                trailing={null}
                onPress={() => {
                  onClose();
                  deviceOption.onSelect();
                }}
              />
            )}
            {suggestions.map(locality => (
              <ListRow
                key={locality.name}
                icon={MapPin}
                title={locality.name}
                value={locality.city}
                trailing={null}
                onPress={() => selectLocality(locality)}
              />
            ))}
          </ListGroup>
        )}
      </ScrollView>
    </>
  );
}
