import { useState, type ReactElement } from 'react';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DisclosureRow } from '../common/DisclosureRow';
import { SectionBlock } from '../common/SectionBlock';

interface LicenseRowProps {
  packageName: string;
  licenseName: string;
  licenseText: string;
}

export function LicenseRow({
  packageName,
  licenseName,
  licenseText,
}: LicenseRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card>
      <DisclosureRow
        label={packageName}
        description={licenseName}
        isExpanded={isExpanded}
        onChange={setIsExpanded}
      />
      {isExpanded && (
        <SectionBlock>
          <AppText variant="caption" color="textSecondary">
            {licenseText}
          </AppText>
        </SectionBlock>
      )}
    </Card>
  );
}
