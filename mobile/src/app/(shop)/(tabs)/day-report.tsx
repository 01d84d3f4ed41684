export { DayReportScreen as default } from '../../../components/dayReport/DayReportScreen';
