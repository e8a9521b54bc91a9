// Package extractive implements generation.Engine without a model, by selecting text from the transcript.
//
// A transcript is analyzed once into a document: sentences, term statistics, noun phrases and chapters. Summaries,
// quizzes and chat answers only read that document.
package extractive

import (
	"context"
	"hash/maphash"
	"sync"
	"time"

	lru "github.com/hashicorp/golang-lru/v2"

	"dogear/server/internal/generation"
)

const (
	// cachedDocumentCount bounds the cache. The document of a 4 h transcript takes about 8 MB.
	cachedDocumentCount = 24
	// cacheTTL bounds how long the transcript of a deleted item stays in memory.
	cacheTTL = 15 * time.Minute
)

// Engine is safe for concurrent use.
type Engine struct {
	documents *lru.Cache[documentKey, func() *document]
	hashSeed  maphash.Seed
}

var _ generation.Engine = (*Engine)(nil)

// documentKey includes a hash of the content because clients choose item IDs and can reuse one after deletion.
type documentKey struct {
	itemID      string
	version     int
	contentHash uint64
}

// Passage is a range of segments. EndIndex is exclusive.
type Passage struct {
	StartIndex, EndIndex int
}

// NewEngine returns an Engine with an empty cache.
func NewEngine() *Engine {
	documents, _ := lru.New[documentKey, func() *document](cachedDocumentCount) // New fails only for a size below 1.
	return &Engine{documents: documents, hashSeed: maphash.MakeSeed()}
}

// Summarize returns an overview, key points and chapters in the transcript's language.
func (engine *Engine) Summarize(_ context.Context, request generation.SummaryRequest) (generation.Summary, error) {
	if request.Language != request.Source.Language {
		return generation.Summary{}, generation.ErrTranslationUnavailable
	}
	return engine.getDocument(request.Source).summarize(request.Variant)
}

// CreateQuiz returns cloze questions in the transcript's language and order.
func (engine *Engine) CreateQuiz(_ context.Context, request generation.QuizRequest) ([]generation.Question, error) {
	if request.Language != request.Source.Language {
		return nil, generation.ErrTranslationUnavailable
	}
	return engine.getDocument(request.Source).createQuiz(request.QuestionCount, request.Seed)
}

// AnswerQuestion quotes the passage that best matches request.Message.
func (engine *Engine) AnswerQuestion(_ context.Context, request generation.ChatRequest) (generation.Answer, error) {
	return engine.getDocument(request.Source).answerQuestion(request.Message, request.History)
}

// FindPassages returns at most limit passages that share a term with query, best first.
func (engine *Engine) FindPassages(source generation.Source, query string, limit int) []Passage {
	document := engine.getDocument(source)
	var passages []Passage
	for _, match := range document.findMatches(document.parseQuery(query), limit) {
		passages = append(passages, Passage{
			StartIndex: document.sentences[match.startIndex].segmentIndex,
			EndIndex:   document.sentences[match.endIndex-1].lastSegmentIndex + 1,
		})
	}
	return passages
}

// FindChapters returns the chapters of source, sorted by SegmentIndex. The first starts at segment 0.
func (engine *Engine) FindChapters(source generation.Source) []generation.Chapter {
	return engine.getDocument(source).listChapters()
}

// getDocument analyzes source at most once while it is cached, also when requests for it arrive together.
func (engine *Engine) getDocument(source generation.Source) *document {
	key := documentKey{itemID: source.ItemID, version: source.Version, contentHash: engine.hashContent(source)}
	if loadCached, isCached := engine.documents.Get(key); isCached {
		return loadCached()
	}
	loadDocument := sync.OnceValue(func() *document { return newDocument(source.Transcript) })
	if loadConcurrent, isFound, _ := engine.documents.PeekOrAdd(key, loadDocument); isFound {
		return loadConcurrent()
	}
	time.AfterFunc(cacheTTL, func() { engine.documents.Remove(key) })
	return loadDocument()
}

func (engine *Engine) hashContent(source generation.Source) uint64 {
	var hash maphash.Hash
	hash.SetSeed(engine.hashSeed)
	maphash.WriteComparable(&hash, [2]string{source.Title, source.Language})
	for _, segment := range source.Segments {
		maphash.WriteComparable(&hash, segment)
	}
	return hash.Sum64()
}
