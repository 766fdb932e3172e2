"""PaddleOCR's PP-OCRv4 recognizer, with gray input, folded normalization, a Latin output layer and a recurrent head."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from recognizer.charset import CLASS_COUNT

FRAME_STRIDE = 8
STEM_CHANNELS = 16
BACKBONE_CHANNELS = 480
TOKEN_CHANNELS = 120
HEAD_COUNT = 8
RECURRENT_CHANNELS = 160
DROPOUT = 0.1
# Input channels, output channels, kernel size, stride, and whether the block has squeeze-and-excitation.
BLOCK_SHAPES = (
    (16, 32, 3, (1, 1), False),
    (32, 64, 3, (1, 1), False),
    (64, 64, 3, (1, 1), False),
    (64, 128, 3, (2, 1), False),
    (128, 128, 3, (1, 1), False),
    (128, 240, 3, (1, 2), False),
    *[(240, 240, 5, (1, 1), False)] * 4,
    (240, 480, 5, (2, 1), True),
    (480, 480, 5, (1, 1), True),
    (480, 480, 5, (2, 1), False),
    (480, 480, 5, (1, 1), False),
)


class PointwiseConvolution(nn.Conv2d):
    """Trains as one matrix product per batch, which is faster on a CPU, and exports as a convolution."""

    def __init__(self, input_channels: int, output_channels: int) -> None:
        super().__init__(input_channels, output_channels, 1)

    def forward(self, features: Tensor) -> Tensor:
        if not self.training:
            return super().forward(features)
        return functional.linear(features.movedim(1, 3), self.weight.flatten(1), self.bias).movedim(3, 1)


class Shift(nn.Module):
    """Adds a constant that cannot be folded into the next convolution, because of its zero padding or a gate."""

    def __init__(self, channels: int) -> None:
        super().__init__()
        self.channels = channels
        self.value = nn.Buffer(torch.zeros(1))

    def forward(self, features: Tensor) -> Tensor:
        if self.training:
            return features.add_(self.value)
        # ONNX Runtime converts its blocked memory layout around an addition, but not around a batch norm.
        zeros, ones = (torch.full((self.channels,), value, device=features.device) for value in (0.0, 1.0))
        return functional.batch_norm(features, zeros, zeros, ones, zeros + self.value, eps=1.0)


class SqueezeExcitation(nn.Module):
    def __init__(self, channels: int) -> None:
        super().__init__()
        self.gate = nn.Sequential(
            PointwiseConvolution(channels, channels // 4), nn.ReLU(), PointwiseConvolution(channels // 4, channels)
        )

    def forward(self, features: Tensor) -> Tensor:
        return features * functional.hardsigmoid(self.gate(features.mean((2, 3), keepdim=True)))


class AttentionBlock(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        channels = TOKEN_CHANNELS
        self.attention_input = nn.Sequential(nn.LayerNorm(channels), nn.Linear(channels, 3 * channels))
        self.attention_output = nn.Linear(channels, channels)
        self.feed_forward = nn.Sequential(
            nn.LayerNorm(channels), nn.Linear(channels, 2 * channels), nn.SiLU(), nn.Linear(2 * channels, channels)
        )

    def forward(self, tokens: Tensor) -> Tensor:
        heads = self.attention_input(tokens).reshape(tokens.shape[0], -1, 3 * HEAD_COUNT, TOKEN_CHANNELS // HEAD_COUNT)
        query, key, value = heads.transpose(1, 2).split(HEAD_COUNT, dim=1)
        attended = functional.scaled_dot_product_attention(query, key, value)
        tokens = tokens + self.attention_output(attended.transpose(1, 2).flatten(2))
        return tokens.add(self.feed_forward(tokens))


class RecurrentHead(nn.Module):
    """Returns a correction to the logits. It starts at zero, so the base weights keep their readings."""

    def __init__(self, input_channels: int) -> None:
        super().__init__()
        self.input = nn.Sequential(nn.LayerNorm(input_channels), nn.Dropout(DROPOUT))
        self.lstm = nn.LSTM(input_channels, RECURRENT_CHANNELS, num_layers=2, dropout=DROPOUT, bidirectional=True)
        self.output = nn.Linear(2 * RECURRENT_CHANNELS, CLASS_COUNT, bias=False)
        nn.init.zeros_(self.output.weight)

    def forward(self, features: Tensor) -> Tensor:
        states, _ = self.lstm(self.input(features.permute(2, 0, 1)))
        correction: Tensor = self.output(states).transpose(0, 1)
        return correction


def create_block(
    input_channels: int, output_channels: int, kernel_size: int, stride: tuple[int, int], has_excitation: bool
) -> nn.Sequential:
    return nn.Sequential(
        nn.Conv2d(input_channels, input_channels, kernel_size, stride, kernel_size // 2, groups=input_channels),
        nn.Hardswish(),
        *((Shift(input_channels), SqueezeExcitation(input_channels)) if has_excitation else ()),
        PointwiseConvolution(input_channels, output_channels),
        nn.Hardswish(),
        Shift(output_channels),
    )


def create_projection(input_channels: int) -> nn.Sequential:
    return nn.Sequential(
        nn.Conv2d(input_channels, TOKEN_CHANNELS // 2, (1, 3), padding=(0, 1)),
        nn.SiLU(),
        PointwiseConvolution(TOKEN_CHANNELS // 2, TOKEN_CHANNELS),
        nn.SiLU(),
        nn.Flatten(2),
    )


class Recognizer(nn.Module):
    """Maps images [batch, 1, 48, width] in -1..1 to logits [batch, width / 8, classes].

    Layers are declared in the order of the PP-OCRv4 graph, which pretrained.py relies on.
    """

    def __init__(self) -> None:
        super().__init__()
        self.stem = nn.Conv2d(1, STEM_CHANNELS, 3, stride=2, padding=1)
        self.blocks = nn.Sequential(*(create_block(*shape) for shape in BLOCK_SHAPES))
        self.neck_input = create_projection(BACKBONE_CHANNELS)
        self.neck = nn.Sequential(AttentionBlock(), AttentionBlock(), nn.LayerNorm(TOKEN_CHANNELS))
        self.neck_output = nn.Sequential(PointwiseConvolution(TOKEN_CHANNELS, BACKBONE_CHANNELS), nn.SiLU())
        self.head_input = create_projection(2 * BACKBONE_CHANNELS)
        self.head = nn.Linear(TOKEN_CHANNELS, CLASS_COUNT)
        self.recurrent_head = RecurrentHead(BACKBONE_CHANNELS + TOKEN_CHANNELS)

    def forward(self, images: Tensor) -> Tensor:
        features = self.blocks(self.stem(images).contiguous(memory_format=torch.channels_last))
        features = functional.avg_pool2d(features, (3, 2))
        tokens = self.neck(self.neck_input(features).transpose(1, 2))
        context = self.neck_output(tokens.transpose(1, 2).unsqueeze(2))
        head_features = self.head_input(torch.cat((features, context), dim=1))
        logits: Tensor = self.head(head_features.transpose(1, 2))
        return logits.add(self.recurrent_head(torch.cat((features.flatten(2), head_features), dim=1)))
