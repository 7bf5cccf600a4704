import { groupBy, listUnique } from '@rehal/functions/domain/arrays';
import { getAttendanceRate, MARKED_STATUSES } from '@rehal/functions/domain/attendance/statuses';
import { getCompletionRate } from '@rehal/functions/domain/reports/report';
import i18n from '../../i18n/i18n';
import { formatList, formatMonth, formatPercent, joinDetails } from '../format';
import { html, renderPrintDocument } from '../html';
import { describeAttendanceTotals, describeTaskTotals } from './describeTotals';
import { formatRange } from './formatRange';

const DATES = Array.from({ length: 31 }, (_, index) => index + 1);

const STYLESHEET = `
    body { background: #FFFFFF; }
    article { break-inside: avoid; }
    article + article { break-before: page; page-break-before: always; }
    header { padding-bottom: 3mm; border-bottom: 0.6mm solid #245FBF; }
    h1 { font-size: 20pt; line-height: 1.25; }
    h2 { margin: 5mm 0 2mm; font-size: 11pt; }
    .figures, .legend, .signatures { display: flex; gap: 3mm; }
    .figure { flex: 1; margin-top: 5mm; padding: 3mm; border-radius: 3mm; background: #F1F6FD; font-size: 9pt; }
    .figure strong { display: block; font-size: 20pt; }
    table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 7pt; text-align: center; }
    th, td { height: 5.5mm; padding: 0; border: 0.2mm solid #E0E7F1; line-height: 1.1; }
    .month { width: 14%; padding: 0 1mm; text-align: start; }
    .total { width: 6%; }
    .legend { margin-top: 2mm; font-size: 9pt; }
    .legend b { padding: 0.5mm 1.5mm; }
    .present { background: #E3F8EE; color: #047857; }
    .late { background: #FEF3DC; color: #A14A07; }
    .absent { background: #FDECEC; color: #B91C1C; }
    .excused { background: #EFEAFD; color: #6039C4; }
    .comments { height: 42mm; border: 0.2mm solid #9DABC2; border-radius: 3mm; }
    .signatures p { flex: 1; margin-top: 14mm; border-top: 0.2mm solid #9DABC2; font-size: 9pt; }`;

const getStatusLetter = (status) => i18n.t(`reports.parents.statusLetters.${status}`);

function renderFigure(title, figure, detail) {
    return html`<div class="figure">
        ${title} <strong>${figure}</strong> <span class="secondary">${detail}</span>
    </div>`;
}

function renderFigures({ totals, progress }) {
    return html`<div class="figures">
        ${renderFigure(i18n.t('reports.metrics.attendance'), formatPercent(getAttendanceRate(totals)), describeAttendanceTotals(totals))}
        ${renderFigure(i18n.t('reports.metrics.tasks'), formatPercent(getCompletionRate(totals)), describeTaskTotals(totals))}
        ${renderFigure(
            i18n.t('reports.columns.versesVerified'),
            totals.versesVerified,
            progress && i18n.t('reports.student.allTime', { total: progress.totalVerseCount }),
        )}
        ${
            progress &&
            renderFigure(
                i18n.t('reports.student.points'),
                progress.rangePoints,
                i18n.t('reports.student.allTime', { total: progress.totalPoints }),
            )
        }
    </div>`;
}

function renderDayCell(records = []) {
    const statuses = listUnique(records.map((record) => record.status));
    return html`<td class="${statuses.length === 1 ? statuses[0] : ''}">
        ${statuses.map(getStatusLetter)}
    </td>`;
}

function renderMonthRow({ id: month, counters }, recordsByDay) {
    return html`<tr>
        <th class="month">${formatMonth(month)}</th>
        ${DATES.map((date) => renderDayCell(recordsByDay.get(`${month}-${String(date).padStart(2, '0')}`)))}
        <td>${formatPercent(getAttendanceRate(counters))}</td>
        <td>${formatPercent(getCompletionRate(counters))}</td>
        <td>${counters.versesVerified}</td>
    </tr>`;
}

function renderMonths({ monthRows, records, totals }) {
    if (monthRows.length === 0) return html`<p class="secondary">${i18n.t('reports.nothingInPeriod')}</p>`;
    const recordsByDay = groupBy(records, (record) => record.day);
    const renderTotalHeader = (key) =>
        html`<th class="total">${i18n.t(`reports.parents.totals.${key}`)}</th>`;
    const renderLegendEntry = (status) =>
        html`<span
            ><b class="${status}">${getStatusLetter(status)}</b>
            ${i18n.t(`reports.parents.legend.${status}`, { total: totals[status] })}</span
        >`;
    return html`<table>
            <tr>
                <th class="month">${i18n.t('reports.columns.month')}</th>
                ${DATES.map((date) => html`<th>${date}</th>`)}
                ${['attendance', 'tasks', 'verses'].map(renderTotalHeader)}
            </tr>
            ${monthRows.map((row) => renderMonthRow(row, recordsByDay))}
        </table>
        <p class="legend">${MARKED_STATUSES.map(renderLegendEntry)}</p>`;
}

function renderPage(studentReport, institutionName) {
    const { name, classNames, range } = studentReport;
    return html`<article>
        <header>
            <p class="secondary"><bdi>${institutionName}</bdi></p>
            <h1><bdi>${name}</bdi></h1>
            <p class="secondary">${joinDetails(formatRange(range), formatList(classNames))}</p>
        </header>
        ${renderFigures(studentReport)}
        <h2>${i18n.t('reports.parents.months')}</h2>
        ${renderMonths(studentReport)}
        <h2>${i18n.t('reports.parents.comments')}</h2>
        <div class="comments"></div>
        <div class="signatures secondary">
            <p>${i18n.t('reports.parents.teacherSignature')}</p>
            <p>${i18n.t('reports.parents.guardianSignature')}</p>
        </div>
    </article>`;
}

/** A document with one A4 page for each result of buildStudentReport. */
export function renderParentReports({ title, institutionName, studentReports }) {
    const pages = studentReports.map((studentReport) => renderPage(studentReport, institutionName));
    return renderPrintDocument({ title, stylesheet: STYLESHEET, body: html`${pages}` });
}
