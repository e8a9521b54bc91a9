package main

import (
	"path/filepath"

	"github.com/gin-gonic/gin"
)

// registerSamples serves the sample lectures, with Range. /samples/ is the page that the sample link names.
func registerSamples(router *gin.Engine) {
	directory := filepath.Join(getRepositoryRoot(), "dev", "samples")
	router.StaticFS("/samples", gin.Dir(directory, true))
}
