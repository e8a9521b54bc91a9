package llmtest

import (
	"cmp"
	"encoding/json"
	"maps"
	"net/http"
	"slices"
	"strconv"
)

// schema is the subset of JSON Schema that the engine's prompts use.
type schema struct {
	Type       string            `json:"type"`
	Properties map[string]schema `json:"properties"`
	Items      *schema           `json:"items"`
	MaxItems   int               `json:"maxItems"`
	Enum       []int             `json:"enum"`
}

// BuildValidOutput returns JSON that satisfies the request's schema. Arrays have their maximum length and spread their
// citations over the permitted segments. Strings are distinct numbers, which belong to no language.
func (r Request) BuildValidOutput() string {
	var builder outputBuilder
	output, _ := json.Marshal(builder.buildValue(r.ResponseFormat.JSONSchema.Schema, 0))
	return string(output)
}

type outputBuilder struct {
	stringCount int
}

// buildValue builds a value of current. position, from 0 to 1, selects among the values of an enum.
func (b *outputBuilder) buildValue(current schema, position float64) any {
	switch current.Type {
	case "object":
		object := map[string]any{}
		for _, name := range slices.Sorted(maps.Keys(current.Properties)) {
			object[name] = b.buildValue(current.Properties[name], position)
		}
		return object
	case "array":
		array := make([]any, current.MaxItems)
		for index := range array {
			array[index] = b.buildValue(*current.Items, float64(index)/float64(max(len(array)-1, 1)))
		}
		return array
	case "integer":
		return current.Enum[int(position*float64(len(current.Enum)-1))]
	case "boolean":
		return true
	default:
		b.stringCount++
		return strconv.Itoa(b.stringCount)
	}
}

func writeReply(w http.ResponseWriter, request Request, reply Reply) {
	body := map[string]any{
		"choices": []map[string]any{{
			"message":       map[string]string{"role": "assistant", "content": cmp.Or(reply.Content, request.BuildValidOutput())},
			"finish_reason": cmp.Or(reply.FinishReason, "stop"),
		}},
		"usage": map[string]int{"prompt_tokens": cmp.Or(reply.PromptTokens, request.CountPromptTokens())},
	}
	if reply.Status != 0 {
		body = map[string]any{"error": map[string]any{
			"code": reply.Status, "type": reply.ErrorType, "message": cmp.Or(reply.ErrorMessage, http.StatusText(reply.Status)),
		}}
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(cmp.Or(reply.Status, http.StatusOK))
	// The write fails only if the engine canceled the request, which some tests do.
	_ = json.NewEncoder(w).Encode(body)
}
