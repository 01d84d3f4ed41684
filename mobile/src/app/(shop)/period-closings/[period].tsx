export { PeriodClosingScreen as default } from '../../../components/zReports/PeriodClosingScreen';
