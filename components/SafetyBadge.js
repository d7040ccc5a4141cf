import Badge from './base/Badge';

const SAFETY_FILLS = {Safe: 'success', Caution: 'warning', Guarded: 'danger'};

export default function SafetyBadge({safety}) {
  return <Badge label={safety} fill={SAFETY_FILLS[safety]} />;
}
