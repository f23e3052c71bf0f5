import Svg, { Path } from 'react-native-svg';
import { spacing } from '../../theme';
import { mark } from '../../theme/mark';
import { Row } from './Layout';
import { Text } from './Text';

export function Logo() {
  return (
    <Row gap={spacing.sm} role="img" aria-label="Outdo" accessible>
      <Svg width={mark.width} height={mark.height}>
        {mark.bars.map(({ path, color }) => (
          <Path key={path} d={path} fill={color} />
        ))}
      </Svg>
      <Text variant="wordmark" allowFontScaling={false} style={{ paddingRight: spacing.xs }}>
        OUTDO
      </Text>
    </Row>
  );
}
