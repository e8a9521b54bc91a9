package httpapi_test

import (
	"context"
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/api"
	"dogear/server/internal/app"
	"dogear/server/internal/apptest"
	"dogear/server/internal/config"
	"dogear/server/internal/generation"
	"dogear/server/internal/generation/llm/llmtest"
)

// generationFixture is a guest with one English item. Without options, the server's LLM is down.
type generationFixture struct {
	server *apptest.Server
	client *apptest.Client
	itemID uuid.UUID
}

func buildReefTranscript(sentenceCount int) api.Transcript {
	sentences := make([]string, sentenceCount)
	for index := range sentences {
		sentences[index] = fmt.Sprintf("In %d the survey found that warm water had bleached much of the coral.", 1980+index)
	}
	return apptest.NewTranscript(sentences...)
}

func newGenerationFixture(t *testing.T, options ...apptest.Option) generationFixture {
	server := apptest.Start(t, options...)
	client := server.NewGuest()
	return generationFixture{server, client, client.CreateItem(buildReefTranscript(20))}
}

func useLLMServer(llmServer *llmtest.Server) apptest.Option {
	return func(settings *config.Config, _ *app.Dependencies) { settings.LLM = llmServer.GetConfig() }
}

func (f generationFixture) post(operation string, body any) apptest.Response {
	return f.client.Post(apptest.GetItemPath(f.itemID)+"/"+operation, body)
}

func (f generationFixture) summarize(languageCode string) apptest.Response {
	return f.post("summary", api.SummaryRequest{Lang: languageCode})
}

func (f generationFixture) translate() apptest.Response {
	return f.client.Post("/translate", api.TranslationRequest{Chunks: []string{"Hello", "again"}, TargetLang: "de"})
}

func (f generationFixture) countParts(t *testing.T) (count int64) {
	require.NoError(t, f.server.DB.Table("generated_parts").Count(&count).Error)
	return count
}

func TestSummaryIsWrittenByLLMInRequestedLanguage(t *testing.T) {
	f := newGenerationFixture(t, useLLMServer(llmtest.StartServer(t, nil)))

	summary := apptest.Decode[api.Summary](f.summarize("de"))

	assert.Equal(t, api.EngineLlm, summary.Engine)
	assert.Equal(t, "de", summary.Lang)
	assert.NotEmpty(t, summary.KeyPoints)
	assert.NotEmpty(t, summary.Chapters)
}

func TestStoredSummaryIsSharedBetweenInstances(t *testing.T) {
	llmServer := llmtest.StartServer(t, nil)
	f := newGenerationFixture(t, useLLMServer(llmServer))
	first := apptest.Decode[api.Summary](f.summarize("de"))
	requestCount := len(llmServer.ListRequests())

	f.client.BaseURL = f.server.StartSecondInstance().URL

	assert.Equal(t, first, apptest.Decode[api.Summary](f.summarize("de")))
	assert.Len(t, llmServer.ListRequests(), requestCount)
}

func TestEditedTranscriptRemovesStoredParts(t *testing.T) {
	f := newGenerationFixture(t)
	f.summarize("en").RequireStatus(http.StatusOK)
	require.NotZero(t, f.countParts(t))

	f.client.PutTranscript(f.itemID, buildReefTranscript(19)).RequireStatus(http.StatusOK)

	assert.Zero(t, f.countParts(t))
}

func TestItemDeletedDuringSummaryLeavesNoPart(t *testing.T) {
	deletions := make(chan func(), 1)
	f := newGenerationFixture(t, useLLMServer(llmtest.StartServer(t, func(request llmtest.Request) llmtest.Reply {
		if request.GetTaskName() == "summary" {
			(<-deletions)()
		}
		return llmtest.Reply{}
	})))
	deletions <- func() { assert.Equal(t, http.StatusNoContent, f.client.Delete(apptest.GetItemPath(f.itemID)).Status) }

	f.summarize("en")

	assert.Empty(t, deletions)
	assert.Zero(t, f.countParts(t))
}

func TestItemBecomesReadyInItsOwnLanguageWhileLLMIsDown(t *testing.T) {
	f := newGenerationFixture(t)

	summary := apptest.Decode[api.Summary](f.summarize("en"))

	assert.Equal(t, api.EngineExtractive, summary.Engine)
	assert.Equal(t, api.ItemStatusReady, apptest.Decode[api.Item](f.client.Get(apptest.GetItemPath(f.itemID))).Status)
}

func TestOtherLanguagesAreUnavailableWhileLLMIsDown(t *testing.T) {
	f := newGenerationFixture(t)

	for _, response := range []apptest.Response{
		f.summarize("de"), f.post("quiz", api.QuizRequest{Count: 5, Lang: "de"}), f.translate(),
	} {
		response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeTranslationUnavailable)
	}
}

func TestInvalidLLMOutputFailsAndStoresNothing(t *testing.T) {
	llmServer := llmtest.StartServer(t, func(llmtest.Request) llmtest.Reply { return llmtest.Reply{Content: `{"notes": [`} })
	f := newGenerationFixture(t, useLLMServer(llmServer))

	f.summarize("en").RequireError(http.StatusBadGateway, api.ErrorCodeGenerationFailed)

	assert.Zero(t, f.countParts(t))
}

func TestLogsHoldNoTextThatTheLLMReturns(t *testing.T) {
	for name, reply := range map[string]llmtest.Reply{
		"property name": {Content: `{"Confidential words": "Vertrauliche Worte"}`},
		"error message": {Status: http.StatusInternalServerError, ErrorMessage: "Failed to parse: Confidential words"},
	} {
		t.Run(name, func(t *testing.T) {
			f := newGenerationFixture(t, useLLMServer(llmtest.StartServer(t, llmtest.ReplyInOrder(reply, reply))))

			require.GreaterOrEqual(t, f.translate().Status, http.StatusInternalServerError)

			assert.NotContains(t, f.server.GetLogs(), "Confidential")
		})
	}
}

// timedOutBackend fails each translation as a backend does at the service's deadline.
type timedOutBackend struct{ generation.Backend }

func (timedOutBackend) Translate(context.Context, []string, string) ([]string, error) {
	return nil, context.DeadlineExceeded
}

func TestGenerationDeadlineIsReportedAsTimeout(t *testing.T) {
	f := newGenerationFixture(t, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.GenerationBackend = timedOutBackend{}
	})

	f.translate().RequireError(http.StatusGatewayTimeout, api.ErrorCodeTimeout)
}

func TestTranscriptWithoutWordsIsTooShortToSummarize(t *testing.T) {
	f := newGenerationFixture(t)
	f.itemID = f.client.CreateItem(apptest.NewTranscript("."))

	f.summarize("en").RequireError(http.StatusUnprocessableEntity, api.ErrorCodeTranscriptTooShort)
}

func TestUnknownSummaryLanguageIsRefused(t *testing.T) {
	newGenerationFixture(t).summarize("xx").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestQuizHasRequestedQuestionCount(t *testing.T) {
	f := newGenerationFixture(t, useLLMServer(llmtest.StartServer(t, nil)))

	quiz := apptest.Decode[api.Quiz](f.post("quiz", api.QuizRequest{Count: 10, Lang: "ja"}))

	assert.Len(t, quiz.Questions, 10)
}

func TestQuizOnOneSentenceIsTooShort(t *testing.T) {
	f := newGenerationFixture(t)
	f.itemID = f.client.CreateItem(buildReefTranscript(1))

	response := f.post("quiz", api.QuizRequest{Count: 5, Lang: "en"})

	response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeTranscriptTooShort)
}

func TestChatSendsHistoryAndReturnsSegmentTimes(t *testing.T) {
	llmServer := llmtest.StartServer(t, llmtest.ReplyInOrder(
		llmtest.Reply{Content: `{"isCovered": true, "segments": [3], "text": "In 1983."}`}))
	f := newGenerationFixture(t, useLLMServer(llmServer))

	answer := apptest.Decode[api.ChatAnswer](f.post("chat", api.ChatRequest{
		Message: "When?", History: &[]api.ChatTurn{{Role: api.ChatTurnRoleUser, Text: "What bleached?"}},
	}))

	assert.Equal(t, api.ChatAnswer{Engine: api.EngineLlm, Text: "In 1983.", IsCovered: true, CitationsMs: []int{15000}}, answer)
	assert.Contains(t, llmServer.ListRequests()[0].GetData(), `{"role":"user","text":"What bleached?"}`)
}

func TestUncoveredChatAnswerHasEmptyCitationArray(t *testing.T) {
	response := newGenerationFixture(t).post("chat", api.ChatRequest{Message: "Who won the football championship?"})

	assert.JSONEq(t, `{"engine": "extractive", "text": "Not covered in this video", "isCovered": false, "citationsMs": []}`,
		string(response.Body))
}

func TestBlankChatMessageIsRefused(t *testing.T) {
	response := newGenerationFixture(t).post("chat", api.ChatRequest{Message: " \n"})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestGenerationWithoutChargeIsRefused(t *testing.T) {
	f := newGenerationFixture(t)
	require.NoError(t, f.server.DB.Exec("DELETE FROM charges").Error)

	for _, response := range []apptest.Response{
		f.summarize("en"), f.post("quiz", api.QuizRequest{Count: 5, Lang: "en"}), f.post("chat", api.ChatRequest{Message: "Why?"}),
	} {
		response.RequireError(http.StatusPaymentRequired, api.ErrorCodeChargeRequired)
	}
}

func TestTranslationEndsWithCaptionTrial(t *testing.T) {
	f := newGenerationFixture(t, useLLMServer(llmtest.StartServer(t, nil)))
	require.Len(t, apptest.Decode[api.Translation](f.translate()).Chunks, 2)

	f.client.Post("/usage/captions", api.CaptionReport{RunID: uuid.New(), Seconds: 300})

	f.translate().RequireError(http.StatusPaymentRequired, api.ErrorCodeCaptionTrialExhausted)
}
