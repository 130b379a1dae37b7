import { useState, type ReactElement } from 'react';

import {
  MAX_WIDGET_TEXT_SIZE,
  MIN_WIDGET_TEXT_SIZE,
  WIDGET_LAYOUT_NAMES,
} from '../../constants/widget';
import { useServices } from '../../contexts/ServicesContext';
import { useDDay } from '../../hooks/useAppStore';
import { useTranslator } from '../../hooks/useTranslator';
import type { WidgetForm } from '../../hooks/useWidgetForm';
import { findAvailablePhoto } from '../../services/photos';
import { AppText } from '../common/AppText';
import { LinkRow } from '../common/LinkRow';
import { RowContent } from '../common/RowContent';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { SectionBlock } from '../common/SectionBlock';
import { SegmentedControl } from '../common/SegmentedControl';
import { SliderField } from '../common/SliderField';
import { ColorField } from './ColorField';
import { DDayChooser } from './DDayChooser';
import { PositionGrid } from './PositionGrid';

export function WidgetControls({
  form: { draft, changeDraft },
}: {
  form: WidgetForm;
}): ReactElement {
  const { t } = useTranslator();
  const { photoStorage } = useServices();
  const dday = useDDay(draft.ddayId);
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  const hasPhoto = dday !== null && findAvailablePhoto(photoStorage, dday) !== null;

  return (
    <>
      <ScrollContent>
        <Section footer={hasPhoto ? undefined : t('widget.noPhotoHint')}>
          <LinkRow
            label={t('widget.dday')}
            value={dday?.title ?? t('widget.noDDay')}
            onPress={() => setIsChooserOpen(true)}
          />
          {hasPhoto && (
            <SectionBlock>
              <AppText>{t('widget.layout')}</AppText>
              <SegmentedControl
                label={t('widget.layout')}
                options={WIDGET_LAYOUT_NAMES}
                value={draft.layout}
                formatOption={(layout) => t(`widget.layouts.${layout}`)}
                onChange={(layout) => changeDraft({ layout })}
              />
            </SectionBlock>
          )}
          {hasPhoto && draft.layout === 'textOnPhoto' && (
            <RowContent
              label={t('widget.position')}
              description={t('widget.positionHint')}
              accessory={<PositionGrid position={draft} onChange={changeDraft} />}
            />
          )}
        </Section>
        <Section>
          <SectionBlock>
            <SliderField
              label={t('widget.textSize')}
              value={draft.textSize}
              minimum={MIN_WIDGET_TEXT_SIZE}
              maximum={MAX_WIDGET_TEXT_SIZE}
              accessibilityStep={1}
              onChange={(textSize) => changeDraft({ textSize })}
            />
          </SectionBlock>
          <ColorField
            label={t('widget.textColor')}
            color={draft.textColor}
            onChange={(textColor) => changeDraft({ textColor })}
          />
        </Section>
        <Section>
          <SectionBlock>
            <SliderField
              label={t('widget.opacity')}
              value={draft.bgOpacity}
              minimum={0}
              maximum={100}
              accessibilityStep={10}
              unit="%"
              onChange={(bgOpacity) => changeDraft({ bgOpacity })}
            />
          </SectionBlock>
          <ColorField
            label={t('widget.backgroundColor')}
            color={draft.bgColor}
            onChange={(bgColor) => changeDraft({ bgColor })}
          />
        </Section>
      </ScrollContent>
      {isChooserOpen && (
        <DDayChooser
          selectedId={draft.ddayId}
          onSelect={(ddayId) => changeDraft({ ddayId })}
          onClose={() => setIsChooserOpen(false)}
        />
      )}
    </>
  );
}
