export { ZReportScreen as default } from '../../../components/zReports/ZReportScreen';
