import { BackendError } from '@test/backend/state';
import { createServicesWithTranscript } from '@test/notesFixtures';

const UPLOAD_ROUTE = 'PUT /items/{id}/transcript';

async function editFirstSegment({ services, item }, text) {
  const [segment] = await services.segments.list(item.id);
  await services.editSegment(item.id, segment.id, text);
}

describe('transcript upload', () => {
  it('uploads an unchanged transcript once', async () => {
    const { services, backend, item } = await createServicesWithTranscript();
    await services.summaries.create(item.id, 'en');
    await services.quizzes.create(item.id, 5, 'en');
    expect(backend.listRequests(UPLOAD_ROUTE)).toHaveLength(1);
  });

  it('uploads an edit with a higher version before the next generation', async () => {
    const context = await createServicesWithTranscript();
    const { services, backend, item } = context;
    await services.summaries.create(item.id, 'en');
    await editFirstSegment(context, 'Corrected text.');
    await services.chat.send(item.id, 'What is this about?');
    const transcript = backend.state.transcripts.get(item.id);
    expect([transcript.transcriptVersion, transcript.segments[0].text]).toEqual([2, 'Corrected text.']);
  });

  it('uploads again after a failed upload', async () => {
    const { services, backend, item } = await createServicesWithTranscript();
    backend.failOnce(UPLOAD_ROUTE, 'timeout');
    await expect(services.summaries.create(item.id, 'en')).rejects.toMatchObject({ code: 'timeout' });
    await services.summaries.create(item.id, 'en');
    expect(backend.state.transcripts.has(item.id)).toBe(true);
  });

  it('uploads again at no charge when the server has lost the item', async () => {
    const { services, backend, item } = await createServicesWithTranscript();
    await services.summaries.create(item.id, 'en');
    backend.state.items.clear();
    await services.summaries.create(item.id, 'de');
    expect(backend.listRequests(UPLOAD_ROUTE)).toHaveLength(2);
    expect(backend.listRequests('POST /usage/charge')).toEqual([]);
  });

  it('replaces a higher version on the server with the text of the device', async () => {
    const context = await createServicesWithTranscript();
    const { services, backend, item } = context;
    await services.summaries.create(item.id, 'en');
    backend.state.items.get(item.id).transcriptVersion = 7;
    await editFirstSegment(context, 'Corrected text.');
    backend.failOnce(UPLOAD_ROUTE, new BackendError(409, 'transcript_outdated'));
    await services.summaries.create(item.id, 'en');
    expect(backend.state.transcripts.get(item.id).transcriptVersion).toBe(8);
  });

  it('stops when the server keeps refusing the item', async () => {
    const { services, backend, item } = await createServicesWithTranscript();
    backend.routes['POST /items/{id}/summary'] = () => {
      throw new BackendError(404, 'not_found');
    };
    await expect(services.summaries.create(item.id, 'en')).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('a charge that the server has lost', () => {
  async function createServicesWithLostCharge() {
    const context = await createServicesWithTranscript();
    const { services, backend, item } = context;
    await services.usage.charge({ itemId: item.id, minutes: 12, attempt: 1 });
    await services.items.update(item.id, { chargeAttempt: 2 });
    backend.state.charges.length = 0;
    return context;
  }

  it('is not charged again without consent', async () => {
    const { services, backend, item } = await createServicesWithTranscript();
    backend.state.charges.length = 0;
    await expect(services.summaries.create(item.id, 'en')).rejects.toMatchObject({ code: 'charge_required' });
    expect(backend.state.charges).toEqual([]);
  });

  it('is restored under a new attempt, because the device has the old one as confirmed', async () => {
    const { services, backend, item } = await createServicesWithLostCharge();
    services.allowNewCharge(item.id);
    await services.summaries.create(item.id, 'en');
    expect(backend.state.charges).toEqual([{ itemId: item.id, attempt: 2, minutes: 12, state: 'final' }]);
  });

  it('does not pay for the next transcription once it is restored', async () => {
    const { services, item } = await createServicesWithLostCharge();
    services.allowNewCharge(item.id);
    await services.summaries.create(item.id, 'en');
    expect(services.items.get(item.id).chargeAttempt).toBe(3);
  });

  it('is restored once when the user allows it for two failed requests', async () => {
    const { services, backend, item } = await createServicesWithLostCharge();
    for (const lang of ['en', 'de']) {
      services.allowNewCharge(item.id);
      await services.summaries.create(item.id, lang);
    }
    expect(backend.state.charges).toHaveLength(1);
  });

  it('is restored automatically for Pro, which has no minute limit', async () => {
    const { services, item } = await createServicesWithLostCharge();
    jest.spyOn(services.entitlement.store, 'getState').mockReturnValue({ isPro: true });
    await expect(services.summaries.create(item.id, 'en')).resolves.toMatchObject({ lang: 'en' });
  });
});

describe('editSegment', () => {
  it('keeps the recognized text through several edits', async () => {
    const context = await createServicesWithTranscript();
    const [original] = await context.services.segments.list(context.item.id);
    await editFirstSegment(context, 'First edit.');
    await editFirstSegment(context, 'Second edit.');
    const [segment] = await context.services.segments.list(context.item.id);
    expect(segment).toMatchObject({ text: 'Second edit.', originalText: original.text });
  });

  it('stores pasted text as one line', async () => {
    const context = await createServicesWithTranscript();
    await editFirstSegment(context, '  Two\r\n\r\nlines\u00a0\0 ');
    const [segment] = await context.services.segments.list(context.item.id);
    expect(segment.text).toBe('Two lines');
  });

  it.each([
    ['blank', ' \n '],
    ['oversized', 'a'.repeat(5001)],
  ])('refuses %s text', async (_, text) => {
    const context = await createServicesWithTranscript();
    await expect(editFirstSegment(context, text)).rejects.toMatchObject({ code: 'invalid_request' });
    expect(context.services.items.get(context.item.id).transcriptVersion).toBe(1);
  });
});
