import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useLazyTicketsQuery} from '../../api/plant';
import {Button} from '../../components/Button';
import {CameraUnavailable} from '../../components/CameraUnavailable';
import {ErrorBanner} from '../../components/ErrorBanner';
import {StackHeader} from '../../components/Headers';
import {NfcIcon, SearchIcon} from '../../components/icons';
import {Row} from '../../components/Layout';
import {Screen} from '../../components/Screen';
import {Viewfinder} from '../../components/Viewfinder';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCameraAccess} from '../../hooks/useCameraAccess';
import {useScreenExit} from '../../hooks/useScreenExit';
import {useServices} from '../../services/useServices';
import {colors, radii} from '../../theme';
import {AppError} from '../../utils/errors';
import {TankerTagSheet} from './TankerTagSheet';

const TICKET_NUMBER_PATTERN = /^\d{1,12}$/;
// The scanner reports a code on every frame in which it is visible.
const REPEAT_SCAN_DELAY_MS = 3000;

export function ScanTicketScreen({navigation}) {
  const {t} = useTranslation();
  const {camera} = useServices();
  const cameraAccess = useCameraAccess();
  const [fetchTickets] = useLazyTicketsQuery();
  const [isReadingTag, setIsReadingTag] = useState(false);
  const {replaceScreen} = useScreenExit();
  const lastScanRef = useRef({});

  const lookup = useAsyncAction(async code => {
    if (!TICKET_NUMBER_PATTERN.test(code)) {
      throw new AppError('not_a_ticket_code');
    }
    const [ticket] = await fetchTickets({number: code}).unwrap();
    if (!ticket) {
      throw new AppError('ticket_code_unknown');
    }
    replaceScreen('ReviewTicket', {ticketId: ticket.id});
  });

  function handleCodeScanned(code) {
    const lastScan = lastScanRef.current;
    if (
      code !== lastScan.code ||
      Date.now() - lastScan.time > REPEAT_SCAN_DELAY_MS
    ) {
      lastScanRef.current = {code, time: Date.now()};
      lookup.runAction(code);
    }
  }

  function openGate(params) {
    navigation.popTo('Home', {screen: 'Gate', params});
  }

  function openSearch() {
    openGate({shouldFocusSearch: true});
  }

  const alternatives = (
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
        icon={SearchIcon}
        label={t('gate.enterByHand')}
        onPress={openSearch}
      />
      {isReadingTag && (
        <TankerTagSheet
          onTagRead={nfcTagId => openGate({nfcTagId})}
          onEnterPlate={openSearch}
          onClose={() => setIsReadingTag(false)}
        />
      )}
    </Row>
  );

  if (cameraAccess.isUnavailable) {
    return (
      <Screen
        header={<StackHeader title={t('gate.scanTitle')} />}
        footer={alternatives}>
        <CameraUnavailable
          cameraAccess={cameraAccess}
          reason={t('camera.reasons.ticketCode')}
        />
      </Screen>
    );
  }

  const controls = (
    <>
      <ErrorBanner error={lookup.error} />
      {alternatives}
    </>
  );
  return (
    <Viewfinder title={t('gate.scanTitle')} controls={controls}>
      {/* Some phones cannot read NFC while the camera runs. */}
      {cameraAccess.isGranted && !isReadingTag && (
        <camera.CodeScannerView
          onCodeScanned={handleCodeScanned}
          {...cameraAccess.viewProps}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <View style={styles.target}>
          {lookup.isRunning && (
            <ActivityIndicator size="large" color={colors.primary} />
          )}
        </View>
      </View>
    </Viewfinder>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  target: {
    width: 230,
    height: 230,
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: radii.sheet,
  },
});
