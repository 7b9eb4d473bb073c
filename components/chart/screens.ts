// One entry for both screens: Expo loads whatever two lazy chunks share at start-up, and these share the chart.
export { FireDetailScreen } from '../fire-detail/FireDetailScreen';
export { MetricScreen } from '../metrics/MetricScreen';
