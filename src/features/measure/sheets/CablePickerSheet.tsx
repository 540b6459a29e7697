import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ListRow } from '@/components/controls/ListRow';
import { Touchable } from '@/components/controls/Touchable';
import { Notice } from '@/components/display/Notice';
import { Text } from '@/components/display/Text';
import { SearchField } from '@/components/fields/SearchField';
import { EmptyState } from '@/components/layout/EmptyState';
import { Grid } from '@/components/layout/Grid';
import { List } from '@/components/layout/List';
import { Section } from '@/components/layout/Section';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/use-sheet';
import { createThemedStyles, SPACING } from '@/components/theme';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { type CableChoice, type CableFamily, hasCableSize } from '../cable-choices';
import { applyCable } from '../draft-changes';
import { useCableSizeFormat } from '../use-properties-format';
import { filterChoices, listBrowseItems, listSearchItems, type PickerItem } from './picker-items';
import type { MeasureSheetProps } from './sheet-props';

export function CablePickerSheet({ form, onApply, onClosed }: MeasureSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatCableSize = useCableSizeFormat(useLengthFormat().lengthUnit);
  const sheet = useSheet(onClosed);
  const [query, setQuery] = useState('');
  const [showsAllOwn, setShowsAllOwn] = useState(false);
  const [openFamily, setOpenFamily] = useState<CableFamily | null>(null);
  const { ownCables, listFamilies } = form.cableSources;
  const [families] = useState(listFamilies);
  const choices = filterChoices({ ownCables, families }, (cable) =>
    form.draft.method === 'weight' ? cable.cableWeightKgPerKm !== null : hasCableSize(cable),
  );
  const nominalNotice = <Notice message={t('measure.cablePicker.nominal')} />;

  function selectCable(cable: CableChoice): Promise<void> {
    onApply((draft) => applyCable(draft, cable));
    return sheet.close();
  }

  function renderItem(item: PickerItem): ReactElement {
    switch (item.type) {
      case 'heading':
        return (
          <Section title={t(`measure.cablePicker.${item.source}`)}>
            {item.source === 'table' && nominalNotice}
          </Section>
        );
      case 'cable':
        return (
          <ListRow
            title={item.cable.name}
            subtitle={formatCableSize(item.cable)}
            onPress={() => selectCable(item.cable)}
          />
        );
      case 'family':
        return (
          <ListRow
            title={item.family.name}
            subtitle={item.family.commonName}
            onPress={() => setOpenFamily(item.family)}
          />
        );
      case 'showAll':
        return (
          <Button label={t('measure.cablePicker.showAll')} onPress={() => setShowsAllOwn(true)} />
        );
    }
  }

  function renderSizes({ cables }: CableFamily): ReactNode {
    return (
      <ScrollView contentContainerStyle={styles.sizes}>
        <Button
          label={t('measure.cablePicker.allFamilies')}
          icon="arrow-left"
          onPress={() => setOpenFamily(null)}
        />
        <Grid minCellWidth={84} maxColumnCount={3}>
          {cables.map((cable) => (
            <Touchable
              key={cable.name}
              label={`${cable.sizeName}, ${formatCableSize(cable)}`}
              onPress={() => selectCable(cable)}
              style={styles.size}
            >
              <Text variant="strong" align="center">
                {cable.sizeName}
              </Text>
              <Text variant="caption" color="muted" align="center">
                {formatCableSize(cable)}
              </Text>
            </Touchable>
          ))}
        </Grid>
        {nominalNotice}
      </ScrollView>
    );
  }

  return (
    <Sheet
      controller={sheet}
      title={openFamily?.name ?? t('measure.cablePicker.title')}
      isScrollable={false}
    >
      {openFamily ? (
        renderSizes(openFamily)
      ) : (
        <>
          <SearchField value={query} onChangeText={setQuery} />
          <List
            data={
              query.trim() === ''
                ? listBrowseItems(choices, showsAllOwn)
                : listSearchItems(choices, query)
            }
            resetKey={query}
            getItemType={({ type }) => type}
            renderItem={({ item }) => renderItem(item)}
            ListEmptyComponent={
              <EmptyState
                icon="search-x"
                title={t('common.noMatches')}
                message={t('measure.cablePicker.noMatches')}
              />
            }
          />
        </>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sizes: { gap: SPACING.sm, paddingBottom: SPACING.lg },
  size: { alignItems: 'center', paddingVertical: SPACING.sm, backgroundColor: colors.sunken },
}));
