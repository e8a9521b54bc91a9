package httpapi

import (
	"errors"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	ginmiddleware "github.com/oapi-codegen/gin-middleware"
)

// validateRequests checks each request's parameters and body against spec.
func validateRequests(spec *openapi3.T) gin.HandlerFunc {
	return ginmiddleware.OapiRequestValidatorWithOptions(spec, &ginmiddleware.Options{
		ErrorHandler: writeValidationError,
		Options: openapi3filter.Options{
			// authenticateRequests has applied the security requirements, before the body was read.
			AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
			SchemaValidationOptions: []openapi3.SchemaValidationOption{
				// The details hold the rejected value as indented JSON, whose size is quadratic in its nesting depth.
				openapi3.DisableSchemaErrorDetails(),
				openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(validateUUID)),
			},
		},
	})
}

// validateUUID refuses the nil UUID, which GORM treats as a missing primary key.
func validateUUID(text string) error {
	parsed, err := uuid.Parse(text)
	if err == nil && parsed == uuid.Nil {
		return errors.New("the nil UUID is not an ID")
	}
	return err
}
