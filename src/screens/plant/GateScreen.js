import {isBlank} from '@trapline/domain';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {NfcIcon, QrCodeIcon} from '../../components/icons';
import {Row} from '../../components/Layout';
import {Screen, Toolbar} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {LookupResult} from './LookupResult';
import {PlantHeader} from './PlantHeader';
import {TankerTagSheet} from './TankerTagSheet';
import {WaitingList} from './WaitingList';

const SEARCH_DELAY_MS = 400;

/** The route's `nfcTagId` parameter holds the last tanker tag read, here or on ScanTicket. */
export function GateScreen({navigation, route}) {
  const {t} = useTranslation();
  const searchRef = useRef(null);
  const [searchText, setSearchText] = useState('');
  const [isReadingTag, setIsReadingTag] = useState(false);
  const debouncedText = useDebouncedValue(searchText, SEARCH_DELAY_MS);
  const {nfcTagId, shouldFocusSearch} = route.params ?? {};
  const hasSearchText = !isBlank(searchText) && !isBlank(debouncedText);

  useEffect(() => {
    if (shouldFocusSearch) {
      searchRef.current.focus();
      navigation.setParams({shouldFocusSearch: false});
    }
  }, [navigation, shouldFocusSearch]);

  function setLookup(lookup) {
    setSearchText(lookup.searchText ?? '');
    navigation.setParams({nfcTagId: lookup.nfcTagId});
  }

  function openTicket(ticket) {
    navigation.navigate('ReviewTicket', {ticketId: ticket.id});
    setLookup({});
  }

  return (
    <Screen
      isScrollable={false}
      header={<PlantHeader title={t('gate.title')} />}>
      <Toolbar>
        <SearchField
          ref={searchRef}
          placeholder={t('gate.searchPlaceholder')}
          autoCapitalize="characters"
          value={searchText}
          onChangeText={text => setLookup({searchText: text})}
        />
        <Row>
          <Button
            variant="secondary"
            isFlexible
            icon={NfcIcon}
            label={t('gate.tankerTag')}
            onPress={() => setIsReadingTag(true)}
          />
          <Button
            variant="secondary"
            isFlexible
            icon={QrCodeIcon}
            label={t('gate.ticketCode')}
            onPress={() => navigation.navigate('ScanTicket')}
          />
        </Row>
      </Toolbar>
      {nfcTagId || hasSearchText ? (
        <LookupResult
          lookup={nfcTagId ? {nfcTagId} : {searchText: debouncedText}}
          onTicketPress={openTicket}
          onClear={() => setLookup({})}
        />
      ) : (
        <WaitingList onTicketPress={openTicket} />
      )}
      {isReadingTag && (
        <TankerTagSheet
          onTagRead={tagId => setLookup({nfcTagId: tagId})}
          onEnterPlate={() => searchRef.current.focus()}
          onClose={() => setIsReadingTag(false)}
        />
      )}
    </Screen>
  );
}
