import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Screen } from '../components/common/Screen';
import { LicenseRow } from '../components/settings/LicenseRow';
import licenses from '../constants/licenses.json';
import { useTranslator } from '../hooks/useTranslator';
import { SPACING } from '../theme/spacing';
import type { ScreenProps } from '../types/navigation';

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen title={t('about.licenses')} onBack={navigation.goBack}>
      <FlatList
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <LicenseRow
            packageName={item.name}
            licenseName={item.license}
            licenseText={item.paragraphIndexes
              .map((index) => licenses.paragraphs[index])
              .join('\n\n')}
          />
        )}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.sm, padding: SPACING.lg } });
