export { ZReportListScreen as default } from '../../../components/zReports/ZReportListScreen';
