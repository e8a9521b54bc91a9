import { captureScreen } from '../support/captureScreen';
import { expect } from '../support/fixtures';
import { importSampleLink } from '../support/importMedia';
import { createSegments, createSubtitledSite, searchTranscript, selectSummaryLanguage } from '../support/item';
import { test } from '../support/linkServer';
import { launchAsGuest } from '../support/preview';

const ARABIC_SENTENCES = [
  'تغطي الشعاب المرجانية أقل من واحد في المئة من قاع المحيط.',
  'تعيش الطحالب داخل أنسجة المرجان وتمده بمعظم غذائه.',
  'عندما ترتفع حرارة الماء يطرد المرجان الطحالب ويتحول لونه إلى الأبيض.',
  'المرجان المبيض جائع لكنه لم يمت بعد.',
  'إذا بردت المياه خلال أسابيع قليلة تعود الطحالب إلى المرجان.',
  'يحتاج تعافي الشعاب المرجانية الكامل إلى نحو عشر سنوات.',
];

test('an Arabic summary and transcript', async ({ page, t, serveFiles }) => {
  await launchAsGuest(page, t);
  await importSampleLink(
    page,
    t,
    serveFiles(createSubtitledSite('ابيضاض المرجان', 'ar', createSegments(ARABIC_SENTENCES))),
  );
  await selectSummaryLanguage(page, t, 'العربية');
  await expect(page.getByTestId('summary-overview')).toHaveCSS('text-align', 'right');
  await captureScreen(page, 'summary-right-to-left');
  await searchTranscript(page, t, 'الطحالب');
  await captureScreen(page, 'transcript-right-to-left');
});
