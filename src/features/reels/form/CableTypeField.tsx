import type { ReactNode } from 'react';

import { Chip } from '@/components/controls/Chip';
import { Notice } from '@/components/display/Notice';
import { Row } from '@/components/layout/Row';
import { findSimilarNames } from '@/features/catalog/cable-sizes/similar-names';
import { listNames } from '@/features/catalog/names';
import { SuggestionField } from '@/features/catalog/SuggestionField';
import type { MeasureForm } from '@/features/measure/use-measure-form';
import { useDatabaseQuery } from '@/utils/database/use-database-query';
import { useTranslation } from '@/utils/i18n/use-translation';

const MAX_SIMILAR_COUNT = 4;

interface CableTypeFieldProps {
  form: MeasureForm;
  value: string;
  onChangeText: (cableType: string) => void;
}

/** While the field holds a name from the cable table, it offers the user's own names for that cable. */
export function CableTypeField({ form, value, onChangeText }: CableTypeFieldProps): ReactNode {
  const { t } = useTranslation();
  const pickedName = form.draft.pickedCable?.name ?? '';
  const { data: similarNames = [] } = useDatabaseQuery(
    ['similarCableTypes', pickedName],
    async (session) => {
      const ownNames = (await listNames(session, 'cableType')).map(({ name }) => name);
      return findSimilarNames(form.cableSources.listFamilies(), pickedName, ownNames);
    },
    { enabled: pickedName !== '' },
  );

  return (
    <>
      <SuggestionField field="cableType" value={value} onChangeText={onChangeText} />
      {value === pickedName && similarNames.length > 0 && (
        <>
          <Notice message={t('reelForm.similarTypes')} />
          <Row>
            {similarNames.slice(0, MAX_SIMILAR_COUNT).map((name) => (
              <Chip key={name} label={name} onPress={() => onChangeText(name)} />
            ))}
          </Row>
        </>
      )}
    </>
  );
}
