"""The network: a residual CNN, then attention blocks over the line, then a CTC head.

Dense convolutions with ReLU are what ONNX Runtime fuses and vectorizes best on a CPU.
"""

from torch import Tensor, nn
from torch.nn import functional

from recognizer.charset import CLASS_COUNT
from recognizer.lines import LINE_HEIGHT

TOKEN_STRIDE = 8
# The head emits two frames per token, so that narrow and repeated characters fit at half the attention cost.
FRAMES_PER_TOKEN = 2
FRAME_STRIDE = TOKEN_STRIDE // FRAMES_PER_TOKEN
VERTICAL_STRIDE = 16
BACKBONE_CHANNELS = 192
TOKEN_CHANNELS = 256
HIDDEN_CHANNELS = 768
HEAD_COUNT = 4
BLOCK_COUNT = 4
CONTEXT_TOKENS = 7
DROPOUT = 0.1


def create_convolution(
    input_channels: int, output_channels: int, stride: tuple[int, int] = (1, 1), kernel_size: int = 3
) -> nn.Sequential:
    return nn.Sequential(
        nn.Conv2d(input_channels, output_channels, kernel_size, stride, kernel_size // 2, bias=False),
        nn.BatchNorm2d(output_channels),
    )


class ResidualStage(nn.Module):
    """A strided convolution followed by one residual block."""

    def __init__(self, input_channels: int, channels: int, stride: tuple[int, int]) -> None:
        super().__init__()
        self.downsample = create_convolution(input_channels, channels, stride)
        self.residual = nn.Sequential(
            create_convolution(channels, channels), nn.ReLU(), create_convolution(channels, channels)
        )

    def forward(self, features: Tensor) -> Tensor:
        features = functional.relu(self.downsample(features))
        return functional.relu(features + self.residual(features))


class SequenceBlock(nn.Module):
    """A transformer block whose only position signal is a depthwise convolution, so any line width works."""

    def __init__(self) -> None:
        super().__init__()
        self.context = nn.Conv2d(
            TOKEN_CHANNELS, TOKEN_CHANNELS, (1, CONTEXT_TOKENS), padding=(0, CONTEXT_TOKENS // 2), groups=TOKEN_CHANNELS
        )
        self.attention_input = nn.Sequential(
            nn.LayerNorm(TOKEN_CHANNELS), nn.Linear(TOKEN_CHANNELS, 3 * TOKEN_CHANNELS, bias=False)
        )
        self.attention_output = nn.Sequential(
            nn.Linear(TOKEN_CHANNELS, TOKEN_CHANNELS, bias=False), nn.Dropout(DROPOUT)
        )
        self.feed_forward = nn.Sequential(
            nn.LayerNorm(TOKEN_CHANNELS),
            nn.Linear(TOKEN_CHANNELS, HIDDEN_CHANNELS, bias=False),
            nn.ReLU(),
            nn.Linear(HIDDEN_CHANNELS, TOKEN_CHANNELS, bias=False),
            nn.Dropout(DROPOUT),
        )
        self.output_norm = nn.LayerNorm(TOKEN_CHANNELS)

    def forward(self, tokens: Tensor) -> Tensor:
        tokens = tokens + self.context(tokens.unsqueeze(1).permute(0, 3, 1, 2)).permute(0, 2, 3, 1).flatten(1, 2)
        heads = self.attention_input(tokens).reshape(tokens.shape[0], -1, 3 * HEAD_COUNT, TOKEN_CHANNELS // HEAD_COUNT)
        query, key, value = heads.transpose(1, 2).split(HEAD_COUNT, dim=1)
        attended = functional.scaled_dot_product_attention(query, key, value)
        tokens = tokens + self.attention_output(attended.transpose(1, 2).flatten(2))
        output: Tensor = self.output_norm(tokens + self.feed_forward(tokens))
        return output


class Recognizer(nn.Module):
    """Maps images [batch, 1, 48, width] in -1..1 to logits [batch, 2 * ceil(width / 8), classes]."""

    def __init__(self) -> None:
        super().__init__()
        self.stem = create_convolution(1, 32, (2, 2), kernel_size=5)
        self.backbone = nn.Sequential(
            nn.ReLU(),
            ResidualStage(32, 64, (2, 2)),
            ResidualStage(64, 96, (2, 1)),
            ResidualStage(96, BACKBONE_CHANNELS, (2, 2)),
        )
        self.neck = nn.Sequential(
            nn.Linear(BACKBONE_CHANNELS * LINE_HEIGHT // VERTICAL_STRIDE, TOKEN_CHANNELS, bias=False),
            nn.LayerNorm(TOKEN_CHANNELS),
            *(SequenceBlock() for _ in range(BLOCK_COUNT)),
        )
        self.head = nn.Linear(TOKEN_CHANNELS, FRAMES_PER_TOKEN * CLASS_COUNT)

    def forward(self, images: Tensor) -> Tensor:
        columns = self.backbone(self.stem(images)).permute(0, 3, 2, 1).flatten(2)
        logits: Tensor = self.head(self.neck(columns))
        return logits.reshape(images.shape[0], -1, CLASS_COUNT)
