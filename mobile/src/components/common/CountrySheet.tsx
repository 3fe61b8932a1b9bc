import { countries } from 'countries-list';
import partition from 'es-toolkit/compat/partition';
import {
  getCountries,
  getCountryCallingCode,
  type CountryCode,
} from 'libphonenumber-js/min';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { compareNames } from '../../domain/names';
import AppText from './AppText';
import Icon from './Icon';
import ListRow from './ListRow';
import SearchSheet from './SearchSheet';

const COUNTRY_OPTIONS = getCountries()
  .map(code => ({
    code,
    name: countries[code].name,
    callingCode: `+${getCountryCallingCode(code)}`,
  }))
  .sort((first, second) => compareNames(first.name, second.name));

interface CountrySheetProps {
  isVisible: boolean;
  value: CountryCode;
  onSelect: (country: CountryCode) => void;
  onClose: () => void;
}

export default function CountrySheet({
  isVisible,
  value,
  onSelect,
  onClose,
}: CountrySheetProps): ReactElement {
  const selectedFirst = partition(
    COUNTRY_OPTIONS,
    ({ code }) => code === value,
  ).flat();

  return (
    <SearchSheet
      isVisible={isVisible}
      title="Country or region"
      searchPlaceholder="Search by name or code"
      items={selectedFirst}
      getKey={({ code }) => code}
      getSearchText={({ code, name, callingCode }) =>
        [
          name,
          countries[code].native,
          ...(countries[code].alias ?? []),
          code,
          callingCode,
        ].join(' ')
      }
      renderItem={({ code, name, callingCode }) => (
        <ListRow
          title={name}
          accessibilityLabel={`${name}, ${callingCode}${code === value ? ', selected' : ''}`}
          badge={
            code === value && <Icon icon={Check} size={18} color="accentText" />
          }
          trailing={<AppText color="textSecondary">{callingCode}</AppText>}
          onPress={() => onSelect(code)}
        />
      )}
      onClose={onClose}
    />
  );
}
