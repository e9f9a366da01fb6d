import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useIsNarrow } from '@/ui/theme';
import type { Origin } from './use-origin';

/** Says where distances are measured from, and switches between home and the device. */
export function OriginControl({
  origin,
  maxMiles,
  children,
}: {
  origin: Origin;
  maxMiles: number;
  children?: ReactNode;
}) {
  const { isAwayFromHome } = origin;
  const unit = useIsNarrow() ? 'mi' : 'miles';
  return (
    <>
      {origin.wasDenied && (
        <Notice
          tone="info"
          message="We couldn't get your location, so distances are from your home postcode."
        />
      )}
      <Row wrap>
        <Row style={{ flexGrow: 100, flexBasis: 144 }}>
          <Button
            iconOnly
            icon={isAwayFromHome ? 'home' : 'locate'}
            label={isAwayFromHome ? 'Use my home postcode' : 'Use my location'}
            isBusy={origin.isLocating}
            onPress={isAwayFromHome ? origin.switchToHome : origin.switchToDevice}
          />
          <Text variant="detail">
            Within {maxMiles} {unit}
            {'\n'}of <Text variant="label">{origin.name}</Text>
          </Text>
        </Row>
        {/* With large text it gets a line of its own, and fills it. */}
        {children && <View style={{ flexGrow: 1 }}>{children}</View>}
      </Row>
    </>
  );
}
