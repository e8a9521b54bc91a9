package httpapi

// toOptional returns nil for the zero value, which omits a field from the response.
func toOptional[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// getOrDefault returns the value of an optional request field.
func getOrDefault[T any](field *T, defaultValue T) T {
	if field == nil {
		return defaultValue
	}
	return *field
}
