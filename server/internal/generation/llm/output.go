package llm

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"strings"
	"unicode"

	"github.com/santhosh-tekuri/jsonschema/v6"
	textlanguage "golang.org/x/text/language"

	"dogear/server/internal/language"
)

// minDetectionBytes is the length below which detection confuses languages of the same script. It counts bytes because
// fewer characters identify a language such as Chinese or Thai.
const minDetectionBytes = 120

// decodeOutput extracts the JSON object from completion, validates it against schema and decodes it into output.
func decodeOutput(completion choice, schema json.RawMessage, output any) error {
	if completion.FinishReason == "length" {
		return errors.New("output was cut off at max_tokens; it must be shorter")
	}
	object, err := extractJSONObject(completion.Message.Content)
	if err != nil {
		return err
	}
	if err := validateSchema(object, schema); err != nil {
		return err
	}
	return json.Unmarshal(object, output)
}

// extractJSONObject skips the reasoning block, code fence or preamble that a model can put around the object.
func extractJSONObject(content string) (json.RawMessage, error) {
	content = strings.TrimSpace(content)
	if _, answer, hasReasoning := strings.Cut(content, "</think>"); hasReasoning && !strings.HasPrefix(content, "{") {
		content = answer
	}
	startIndex := strings.IndexByte(content, '{')
	if startIndex < 0 {
		return nil, errors.New("output contains no JSON object")
	}
	var object json.RawMessage
	if err := json.NewDecoder(strings.NewReader(content[startIndex:])).Decode(&object); err != nil {
		return nil, fmt.Errorf("output is not complete JSON: %w", err)
	}
	return object, nil
}

// validateSchema repeats the server's constraint, since a server can ignore response_format. The schema lists the
// segment indexes that were sent, so this also rejects an unknown citation.
func validateSchema(object, schema json.RawMessage) error {
	const schemaURL = "urn:output"
	var document any
	if err := json.Unmarshal(schema, &document); err != nil {
		return fmt.Errorf("decode schema: %w", err)
	}
	compiler := jsonschema.NewCompiler()
	if err := compiler.AddResource(schemaURL, document); err != nil {
		return fmt.Errorf("add schema: %w", err)
	}
	compiled, err := compiler.Compile(schemaURL)
	if err != nil {
		return fmt.Errorf("compile schema: %w", err)
	}
	instance, err := jsonschema.UnmarshalJSON(bytes.NewReader(object))
	if err != nil {
		return fmt.Errorf("decode output: %w", err)
	}
	return compiled.Validate(instance)
}

// validateTexts rejects texts if one is blank, or if together they are clearly not in languageCode.
func validateTexts(languageCode string, texts ...string) error {
	if slices.ContainsFunc(texts, isBlank) {
		return errors.New("a text is blank")
	}
	if !slices.Contains(language.Codes, languageCode) {
		return nil
	}
	text := strings.Join(texts, " ")
	if script, _ := textlanguage.Make(languageCode).Script(); script.String() != "Latn" {
		text = removeLatinTerms(text)
	}
	if detected, isReliable := detectLanguage(text); isReliable && !language.IsSameGroup(detected, languageCode) {
		return fmt.Errorf("text is in %s; expected %s",
			language.GetEnglishName(detected), language.GetEnglishName(languageCode))
	}
	return nil
}

func detectLanguage(text string) (languageCode string, isReliable bool) {
	languageCode, isReliable = language.Detect(text)
	return languageCode, isReliable && len(text) >= minDetectionBytes
}

// removeLatinTerms drops Latin letters from text in another script, where names and technical terms can outnumber the
// script's own letters. Text with under a tenth of its letters in other scripts is returned unchanged.
func removeLatinTerms(text string) string {
	var remainder strings.Builder
	latinCount, otherCount := 0, 0
	for _, character := range text {
		if unicode.Is(unicode.Latin, character) {
			latinCount++
			continue
		}
		if unicode.IsLetter(character) {
			otherCount++
		}
		remainder.WriteRune(character)
	}
	if otherCount*10 < latinCount+otherCount {
		return text
	}
	return remainder.String()
}

func isBlank(text string) bool {
	return strings.TrimSpace(text) == ""
}
