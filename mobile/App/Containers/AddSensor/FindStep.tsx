import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { ActionButton } from '../../Components/ActionButton';
import { AppText } from '../../Components/AppText';
import { Notice } from '../../Components/Notice';
import { useObservable } from '../../Helpers/useObservable';
import type { Candidate } from '../../Services/Pairing/candidates';
import { CandidateRow } from './CandidateRow';
import { WakeHelp } from './HelpStep';
import { ObstacleStep } from './ObstacleStep';
import { SearchHeader } from './SearchHeader';
import { StepPage, type StepProps } from './StepPage';
import { useStyles } from './styles';

interface Props extends StepProps<'searching' | 'searched'> {
  onHelp(): void;
}

const Hairline = () => <View style={useStyles().hairline} />;

export function FindStep({ flow, state, onHelp }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const rows = useObservable(flow.rows);
  const renderRow = useCallback(
    ({ item }: { item: Candidate }) => <CandidateRow candidate={item} onPick={flow.pick} />,
    [flow],
  );
  const hasEnded = state.step === 'searched';
  const retry = <ActionButton label={t('common.retry')} onPress={flow.retry} />;

  if (hasEnded && state.scanFailure === 'locationOff') {
    return <ObstacleStep obstacle="locationOff" onRetry={flow.retry} />;
  }
  if (hasEnded && rows.length === 0) {
    return (
      <StepPage part="find" footer={retry}>
        {state.scanFailure ? (
          <Notice
            icon="bluetooth-off"
            title={t('pairing.find.failedTitle')}
            message={t('pairing.find.failedMessage')}
          />
        ) : (
          <>
            <AppText role="heading" aria-level={2} aria-live="polite" variant="heading" centered>
              {t('pairing.find.nothing')}
            </AppText>
            <WakeHelp />
          </>
        )}
      </StepPage>
    );
  }

  const found = hasEnded ? rows.filter(({ addedAs }) => addedAs === null).length : null;
  // The list ends where it always did, so that no button takes the place of a row under a finger.
  const footer = (
    <View style={styles.links}>
      <ActionButton look="link" label={t('pairing.help.link')} onPress={onHelp} />
      {hasEnded && <ActionButton look="link" label={t('common.retry')} onPress={flow.retry} />}
    </View>
  );
  return (
    <StepPage part="find" ownsScrolling footer={footer}>
      <FlatList
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={<SearchHeader flow={flow} found={found} />}
        ItemSeparatorComponent={Hairline}
        contentContainerStyle={styles.list}
        windowSize={5}
      />
    </StepPage>
  );
}
