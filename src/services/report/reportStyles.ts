import { PDF_MARGIN_PT } from '../../constants/device';

/** Black on white, and short enough for one page of Letter, the shorter of the two paper sizes. */
export const REPORT_STYLES = `
  @page { margin: ${PDF_MARGIN_PT}pt; }
  * { box-sizing: border-box; margin: 0; }
  body { font: 13px/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #000;
    padding: 0 1px; }
  header { display: flex; justify-content: space-between; align-items: flex-end;
    padding-bottom: 6px; border-bottom: 3px solid #000; }
  h1 { font: 700 26px/1.2 Georgia, serif; }
  h2 { font-size: 12px; letter-spacing: 0.06em; text-transform: uppercase; margin-bottom: 2px; }
  header + *, body > section, footer { margin-top: 12px; }
  .heading { display: flex; justify-content: space-between; align-items: baseline; font-size: 12px; }
  .blank { display: inline-block; width: 220px; margin-bottom: -2px; border-bottom: 1px solid #000; }
  .right p + p { margin-top: 5px; }
  .right, .number { text-align: right; }
  .columns { display: flex; }
  .columns > * { flex: 1; }
  .box { border: 1.5px solid #000; border-radius: 8px; padding: 10px 12px; }
  .box + .box { margin-left: 12px; }
  .numeral { font-size: 40px; line-height: 1.1; font-weight: 700; }
  .verdict { font-size: 15px; font-weight: 700; margin-top: 5px; }
  .chart { display: block; width: 100%; max-height: 160px; }
  .legend span { margin-left: 16px; }
  .legend svg { vertical-align: -2px; }
  table { width: 100%; border-collapse: collapse; font-size: 12px; }
  th, td { text-align: left; padding: 2px 14px 2px 0; border-bottom: 1px solid #bbb; white-space: nowrap; }
  th { border-bottom-color: #000; }
  tr:last-child td { border-bottom: 0; }
  .date { width: 100px; }
  .number { width: 64px; padding-right: 24px; }
  footer { font-size: 11px; padding-top: 6px; border-top: 1px solid #000; }
`;
