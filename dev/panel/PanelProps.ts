import type { FakeGateways } from '../gateways/createFakeGateways';

export interface PanelProps {
  gateways: FakeGateways;
}
