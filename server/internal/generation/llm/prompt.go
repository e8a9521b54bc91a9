package llm

import (
	"embed"
	"encoding/json"
	"fmt"
	"strings"
	"text/template"

	"dogear/server/internal/language"
)

//go:embed prompts/*.tmpl
var promptFiles embed.FS

var promptTemplates = template.Must(template.New("").Funcs(template.FuncMap{
	"json":         encodeJSON,
	"languageName": language.GetEnglishName,
	"segments":     listSegments,
}).ParseFS(promptFiles, "prompts/*.tmpl"))

const (
	defaultTemperature = 0.2
	variedTemperature  = 0.7
)

// task is one prompt and the rules for its output.
type task[Output any] struct {
	// name selects the templates "<name>.instructions" and "<name>.schema".
	name string
	// language is the ISO 639 code that the instructions name.
	language string
	// data holds all transcript and user text. It is sent as JSON in the user message, never in the instructions.
	data any
	// variant is non-zero to get a different output than the one stored for the same prompt.
	variant uint64
	// validate checks the rules that the schema cannot express.
	validate func(Output) error
}

// buildRequest renders the templates of t into a request.
func (t task[Output]) buildRequest(model string, budget tokenBudget) (completionRequest, error) {
	instructions, err := renderTemplate(t.name+".instructions", t.language)
	if err != nil {
		return completionRequest{}, err
	}
	schema, err := renderTemplate(t.name+".schema", t.data)
	if err != nil {
		return completionRequest{}, err
	}
	request := completionRequest{
		Model:           model,
		Messages:        []message{{Role: "system", Content: instructions}, {Role: "user", Content: encodeJSON(t.data)}},
		MaxTokens:       budget.outputTokens,
		Temperature:     defaultTemperature,
		ReasoningEffort: "none",
		ResponseFormat: responseFormat{
			Type:       "json_schema",
			JSONSchema: namedSchema{Name: t.name, Schema: json.RawMessage(schema)},
		},
	}
	if t.variant != 0 {
		request.Temperature = variedTemperature
	}
	return request, nil
}

func renderTemplate(name string, parameters any) (string, error) {
	var text strings.Builder
	if err := promptTemplates.ExecuteTemplate(&text, name, parameters); err != nil {
		return "", fmt.Errorf("render template %q: %w", name, err)
	}
	return strings.TrimSpace(text.String()), nil
}

// encodeJSON encodes this package's own types, which cannot fail. It escapes "<" and ">", so text such as
// "<|im_start|>" does not reach the tokenizer as a control token.
func encodeJSON(value any) string {
	encoded, err := json.Marshal(value)
	if err != nil {
		panic(fmt.Sprintf("encode %T as JSON: %v", value, err))
	}
	return string(encoded)
}
