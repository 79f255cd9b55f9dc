import { Badge, Button, Card, Group, Text } from '@mantine/core';
import type { StaffPlace } from '@semt/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DescriptionList } from '@/components/description-list';
import { Page } from '@/components/page';
import { Section } from '@/components/section';
import { describePlace } from '@/i18n/formatters';

import { AttributesSheet } from './attributes-sheet';
import { DetailsSheet } from './details-sheet';
import { FeaturesSection } from './features-section';
import { HoursSheet } from './hours-sheet';
import { HoursSummary } from './hours-summary';
import { PhotosSection } from './photos-section';

const SHEETS = { details: DetailsSheet, hours: HoursSheet, attributes: AttributesSheet };
const SUMMARY_FIELDS = ['name', 'description', 'address', 'phone', 'website'] as const;

type SheetName = keyof typeof SHEETS;

export function VenuePage({ place }: { place: StaffPlace }): ReactElement {
  const { t } = useTranslation();
  const [openSheetName, setOpenSheetName] = useState<SheetName>();
  const OpenSheet = openSheetName && SHEETS[openSheetName];
  const attributeLabels = [
    ...place.amenities.map((amenity) => t(`vocabulary.amenity.${amenity}`)),
    ...place.assignedTags.map((tag) => t(`vocabulary.tag.${tag}`)),
    ...place.cuisines.map((cuisine) => t(`vocabulary.cuisine.${cuisine}`)),
  ];

  function getSectionProps(sheetName: SheetName): { title: string; action: ReactElement } {
    const title = t(`venue.${sheetName}`);
    const action = (
      <Button
        variant="subtle"
        px="sm"
        aria-label={t('common.editNamed', { name: title })}
        onClick={() => setOpenSheetName(sheetName)}
      >
        {t('common.edit')}
      </Button>
    );
    return { title, action };
  }

  return (
    <Page title={t('navigation.venue')} subtitle={describePlace(place)}>
      <FeaturesSection place={place} />
      <Section {...getSectionProps('details')}>
        <DescriptionList entries={SUMMARY_FIELDS.map((field) => [t(`venue.fields.${field}`), place[field]])} />
      </Section>
      <Section {...getSectionProps('hours')}>
        <HoursSummary hours={place.hours} />
      </Section>
      <Section {...getSectionProps('attributes')}>
        <Card>
          <Group gap="sm">
            {attributeLabels.map((label) => (
              <Badge key={label} data-tone="neutral">
                {label}
              </Badge>
            ))}
          </Group>
          {attributeLabels.length === 0 && <Text c="dimmed">{t('venue.noAttributes')}</Text>}
        </Card>
      </Section>
      <PhotosSection placeId={place.id} />
      {OpenSheet && <OpenSheet place={place} onClose={() => setOpenSheetName(undefined)} />}
    </Page>
  );
}
