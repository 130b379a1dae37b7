import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import appIdentity from '../../constants/appIdentity.json';
import { useTheme } from '../../contexts/ThemeContext';
import { useTranslator } from '../../hooks/useTranslator';
import { FLOATING_SHADOW } from '../../theme/colors';
import { ADD_BUTTON_SIZE, RADII, SPACING } from '../../theme/spacing';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { Touchable } from '../common/Touchable';

interface HomeLayoutProps {
  view: 'list' | 'calendar';
  /** Shows the round add button. */
  onAdd?(): void;
  children: ReactNode;
}

/** The header and the add button that the List and the Calendar share. */
export function HomeLayout({ view, onAdd, children }: HomeLayoutProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { t } = useTranslator();

  const headerActions = (
    <>
      {view === 'list' ? (
        <IconButton
          iconName="calendar-outline"
          label={t('calendar.title')}
          onPress={() => navigation.navigate('Calendar')}
        />
      ) : (
        <IconButton iconName="list-outline" label={t('list.title')} onPress={navigation.goBack} />
      )}
      <IconButton
        iconName="download-outline"
        label={t('import.open')}
        onPress={() => navigation.navigate('Import')}
      />
      <IconButton
        iconName="settings-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <Screen title={appIdentity.name} headerActions={headerActions}>
      {children}
      {onAdd && (
        <Touchable
          accessibilityLabel={t('actions.addDDay')}
          onPress={onAdd}
          style={[styles.addButton, { backgroundColor: colors.accent }]}
        >
          <Icon name="add" size={32} color="textInverse" />
        </Touchable>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  addButton: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: RADII.round,
    boxShadow: FLOATING_SHADOW,
  },
});
