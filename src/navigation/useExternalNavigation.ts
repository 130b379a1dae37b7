import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { useServices } from '../contexts/ServicesContext';
import { takeInterruptedEdit } from '../services/interruptedEdit';
import { runOptionalTask } from '../services/optionalTask';
import { parseAppLink } from '../utils/appLinks';

/** Opens the screen that a widget, a notification or an interrupted photo pick asks for. */
export function useExternalNavigation(): void {
  const services = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    void runOptionalTask(services, 'takeInterruptedEdit', async () => {
      const editorParams = await takeInterruptedEdit(services);
      if (editorParams) navigation.navigate('Editor', editorParams);
    });
  }, [navigation, services]);

  useEffect(() => {
    function openLink(linkUri: string): void {
      const link = parseAppLink(linkUri);
      if (!link) return;
      const { screen, ...params } = link;
      const currentRoute = navigation.getState()?.routes.at(-1);
      if (currentRoute?.name === screen && shallowEqual(currentRoute.params, params)) return;
      // A push keeps any form that is open underneath.
      navigation.dispatch(StackActions.push(screen, params));
    }
    return services.appEvents.subscribeToLinks(openLink);
  }, [navigation, services]);
}
