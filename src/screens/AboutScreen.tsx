import type { ReactElement } from 'react';

import { AppText } from '../components/common/AppText';
import { InfoRow } from '../components/common/InfoRow';
import { LinkRow } from '../components/common/LinkRow';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { Section } from '../components/common/Section';
import { SectionBlock } from '../components/common/SectionBlock';
import appIdentity from '../constants/appIdentity.json';
import { useServices } from '../contexts/ServicesContext';
import { useTranslator } from '../hooks/useTranslator';
import type { ScreenProps } from '../types/navigation';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { appVersion } = useServices();
  const { t } = useTranslator();
  return (
    <Screen title={t('about.title')} onBack={navigation.goBack}>
      <ScrollContent>
        <SectionBlock>
          <AppText variant="count" color="accent" isBold isCentered>
            {appIdentity.name}
          </AppText>
          <AppText variant="label" color="textSecondary" isCentered>
            {t('about.version', { version: appVersion })}
          </AppText>
        </SectionBlock>
        <Section title={t('about.privacyTitle')}>
          <InfoRow iconName="lock-closed-outline" label={t('about.privacyData')} />
          <InfoRow iconName="image-outline" label={t('about.privacyPhotos')} />
          <InfoRow iconName="calendar-outline" label={t('about.privacyCalendar')} />
          <InfoRow iconName="cloud-offline-outline" label={t('backup.explanation')} />
        </Section>
        <Section>
          <LinkRow
            iconName="document-text-outline"
            label={t('about.licenses')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
