package source

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"dogear/server/internal/netguard"
)

// The format allowlists leave out every demuxer that opens other files or URLs, such as hls, dash and concat.
const (
	mediaFormats = "mov,matroska,mp3,aac,wav,w64,ogg,flac,mpegts,mpeg,flv,avi,asf,aiff,caf,ac3,eac3,amr"
	imageFormats = "jpeg_pipe,png_pipe,webp_pipe,gif"

	maxThumbnailSourcePixels = "40000000"
	thumbnailScaleFilter     = "scale='min(640,iw)':'min(640,ih)':force_original_aspect_ratio=decrease"
)

// input is a file or URL with the restrictions under which ffmpeg and ffprobe open it.
type input struct {
	arguments        []string
	directory        string
	proxyEnvironment []string
}

func newFileInput(directory, fileName, formats string) input {
	return input{
		arguments: []string{"-protocol_whitelist", "file", "-format_whitelist", formats, "-i", "file:" + fileName},
		directory: directory,
	}
}

func newRemoteInput(directory string, guard *netguard.Guard, entry info) input {
	arguments := []string{
		"-protocol_whitelist", "http,https,tcp,tls,httpproxy", "-format_whitelist", mediaFormats,
		"-user_agent", entry.Headers["User-Agent"],
	}
	if referer := entry.Headers["Referer"]; referer != "" {
		arguments = append(arguments, "-referer", referer)
	}
	return input{
		arguments:        append(arguments, "-i", entry.URL),
		directory:        directory,
		proxyEnvironment: guard.ProxyEnvironment(),
	}
}

// run fails with ReasonNoMedia if the program cannot read the input.
func (i input) run(ctx context.Context, name string, inputOptions, outputOptions []string) (output, error) {
	result, err := command{
		name:             name,
		arguments:        slices.Concat(inputOptions, i.arguments, outputOptions),
		directory:        i.directory,
		proxyEnvironment: i.proxyEnvironment,
	}.run(ctx)
	if err == nil && result.hasFailed {
		return output{}, newUnavailableError(ReasonNoMedia, name+": "+cleanText(result.stderr, 300))
	}
	return result, err
}

// audioProperties describes the first audio stream of an input.
type audioProperties struct {
	codec        string
	channelCount int
	language     string
	// duration is in seconds, and 0 when the container does not state it.
	duration float64
	// isDurationEstimated is true when ffprobe derived duration from the file size and the first frames.
	isDurationEstimated bool
	isRadioStream       bool
}

func (i input) probeAudio(ctx context.Context) (audioProperties, error) {
	result, err := i.run(ctx, "ffprobe",
		[]string{"-loglevel", "warning", "-of", "json", "-select_streams", "a:0", "-show_streams", "-show_format"}, nil)
	if err != nil {
		return audioProperties{}, err
	}
	var probe struct {
		Streams []struct {
			CodecName string            `json:"codec_name"`
			Channels  int               `json:"channels"`
			Tags      map[string]string `json:"tags"`
		} `json:"streams"`
		Format struct {
			Duration float64 `json:"duration,string"`
			Tags     struct {
				// Icecast and SHOUTcast send this header. Its case varies, which a struct field ignores.
				StationName string `json:"icy-name"`
			} `json:"tags"`
		} `json:"format"`
	}
	if err := json.Unmarshal(result.stdout, &probe); err != nil {
		return audioProperties{}, fmt.Errorf("decode the output of ffprobe: %w", err)
	}
	if len(probe.Streams) == 0 {
		return audioProperties{}, newUnavailableError(ReasonNoAudio, "the media has no audio stream")
	}
	stream := probe.Streams[0]
	return audioProperties{
		codec:               stream.CodecName,
		channelCount:        stream.Channels,
		language:            stream.Tags["language"],
		duration:            probe.Format.Duration,
		isDurationEstimated: strings.Contains(result.stderr, "Estimating duration from bitrate"),
		isRadioStream:       probe.Format.Duration == 0 && probe.Format.Tags.StationName != "",
	}, nil
}

// writeAudio writes the first audio stream to fileName and returns its exact duration in seconds.
// It stops just past MaxDurationSec, which bounds the work and still shows that the media is too long.
func (i input) writeAudio(ctx context.Context, fileName string, outputOptions ...string) (float64, error) {
	selection := []string{"-map", "0:a:0", "-map_metadata", "-1", "-map_chapters", "-1", "-t", strconv.Itoa(MaxDurationSec + 2)}
	_, err := i.run(ctx, "ffmpeg",
		[]string{"-nostdin", "-loglevel", "fatal"}, slices.Concat(selection, outputOptions, []string{"file:" + fileName}))
	if err != nil {
		return 0, err
	}
	properties, err := newFileInput(i.directory, fileName, mediaFormats).probeAudio(ctx)
	return properties.duration, err
}

// renderThumbnail returns the picture at startSec as a JPEG of at most 640 pixels a side.
func (i input) renderThumbnail(ctx context.Context, startSec int) ([]byte, error) {
	inputOptions := []string{"-nostdin", "-loglevel", "error", "-max_pixels", maxThumbnailSourcePixels}
	if startSec > 0 {
		inputOptions = append(inputOptions, "-ss", strconv.Itoa(startSec))
	}
	result, err := i.run(ctx, "ffmpeg", inputOptions, []string{
		"-map", "0:v:0", "-frames:v", "1", "-vf", thumbnailScaleFilter, "-pix_fmt", "yuvj420p", "-q:v", "5", "-f", "mjpeg", "pipe:1",
	})
	return result.stdout, err
}
